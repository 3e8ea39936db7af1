import { useSelector } from 'react-redux';
import { productLabel } from '../../domain/values/labels.js';
import {
  selectById,
  selectKnownAreas,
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

export const useKnownAreas = () => useSelector(selectKnownAreas);

// `id` → the label of a product on the rep's phone.
export function useProductLabel() {
  const products = useById('products');
  return id => productLabel(products, id);
}

export const useUser = () => useSelector(selectUser);
export const useToday = () => useSelector(selectToday);
export const useSettings = () => useSelector(selectSettings);
