// A rep's changes to outlets. Each rejects, having saved nothing, with a message that names the fault.
import { likelyDuplicates } from '../../domain/outlets/duplicates.js';
import { describeFault } from '../../domain/values/fields.js';
import { withConsequences } from '../../domain/outlets/outletEdits.js';
import { datesOfRepChange } from '../../domain/outlets/outlets.js';
import outlets from '../../domain/records/outlets.js';
import { selectById, selectRecord, selectUser } from '../Redux/selectors.js';
import { selectOutletRows } from '../Redux/territorySelectors.js';
import { readClock } from './ClockController.js';
import { saveRecord } from './RecordController.js';

function checked(schema, given, state) {
  const { data, error } = schema.safeParse(given);
  if (error) throw new Error(describeFault(error));
  const change = withConsequences(data);
  if (!change.routeAreaId) return change;
  const area = selectById('routeAreas')(state)[change.routeAreaId];
  if (!area) throw new Error('The area is not in your territory');
  return { ...change, territoryId: area.territoryId };
}

export const addOutlet = (id, fields) => async (dispatch, getState) =>
  dispatch(
    saveRecord('outlets', {
      ...checked(outlets.form, fields, getState()),
      id,
      retired: false,
      listedFrom: dispatch(readClock()).today,
      createdBy: selectUser(getState()).id,
    }),
  );

// Give only the fields that the rep touched, so that an admin's correction of another one stands.
export const changeOutlet = (id, fields) => async (dispatch, getState) => {
  const state = getState();
  const outlet = selectRecord(state, 'outlets', id);
  if (!outlet) throw new Error('This outlet is no longer in your territory');
  const change = checked(outlets.form.partial(), fields, state);
  // A change before the first sync is part of adding the outlet, and counts at once.
  const dates =
    (state.records.rows.outlets?.[id] || 'retired' in change) &&
    datesOfRepChange(outlet, change, dispatch(readClock()).today);
  return dispatch(saveRecord('outlets', { ...change, ...dates, id }));
};

export const findDuplicates = outlet => (dispatch, getState) =>
  likelyDuplicates(outlet, selectOutletRows(getState()));
