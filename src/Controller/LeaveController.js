import { leaveClash } from '../../domain/plans/planning.js';
import { createFormat } from '../Core/format.js';
import { selectCalendar, selectSettings } from '../Redux/selectors.js';
import { saveRecord } from './RecordController.js';

export const requestLeave = leave => async (dispatch, getState) => {
  const clash = leaveClash(
    leave,
    selectCalendar(getState()).leaves,
    createFormat(selectSettings(getState())).date,
  );
  if (clash) throw new Error(clash);
  await dispatch(saveRecord('leaves', { ...leave, state: 'submitted' }));
};

export const withdrawLeave = id => saveRecord('leaves', { id, deleted: true });
