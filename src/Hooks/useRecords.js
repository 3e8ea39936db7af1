import { useSelector } from 'react-redux';
import {
  selectById,
  selectList,
  selectRecord,
  selectSettings,
  selectToday,
  selectUser,
} from '../Redux/selectors.js';

export const useList = entity => useSelector(selectList(entity));
export const useById = entity => useSelector(selectById(entity));
export const useRecord = (entity, id) =>
  useSelector(state => selectRecord(state, entity, id));

export const useUser = () => useSelector(selectUser);
export const useToday = () => useSelector(selectToday);
export const useSettings = () => useSelector(selectSettings);
