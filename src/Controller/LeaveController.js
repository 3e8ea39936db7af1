import { leaveClash } from '../../domain/plans/planning.js';
import { createFormat } from '../Core/format.js';
import { selectCalendar, selectSettings } from '../Redux/selectors.js';
import { saveRecord } from './RecordController.js';

export const requestLeave =
  ({ id, from, to, reason }) =>
  async (dispatch, getState) => {
    const clash = leaveClash(
      { id, from, to },
      selectCalendar(getState()).leaves,
      createFormat(selectSettings(getState())).date,
    );
    if (clash) throw new Error(clash);
    await dispatch(
      saveRecord('leaves', { id, from, to, reason, state: 'submitted' }),
    );
  };

export const withdrawLeave = id => saveRecord('leaves', { id, deleted: true });
