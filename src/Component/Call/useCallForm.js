import { zodResolver } from '@hookform/resolvers/zod';
import {
  useNavigation,
  usePreventRemoveContext,
} from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import { useEffect, useRef, useState } from 'react';
import { createFormControl } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import * as z from 'zod';
import { auditLines, auditsOf } from '../../../domain/calls/audit';
import {
  auditsForm,
  clockTime,
  lastOrder,
  linesForm,
} from '../../../domain/calls/callEntry';
import { timeIn } from '../../../domain/dates/dates';
import calls from '../../../domain/records/calls';
import { hideToast, toast, toastFailure } from '../../Control/Overlay/toast';
import { saveCall } from '../../Controller/CallController';
import { readClock } from '../../Controller/ClockController';
import { saveDraft } from '../../Controller/RecordController';
import { useServices } from '../../Hooks/useServices';
import useGoBack from '../../Content/useGoBack';
import { callDraftKey } from '../../Redux/draftSelectors';
import { selectDraft, selectRecord } from '../../Redux/selectors';
import { selectParty } from '../../Redux/territorySelectors';
import { selectVisitsOf } from '../../Redux/visitSelectors';

const SAVED = 'Call saved';
const RETURN_TO = ['Home', 'Day', 'CloseDay'];

// The rest is checked as the call is saved. Quantities count only on a call that was met.
const schema = z.preprocess(
  values =>
    values.outcome === 'met'
      ? values
      : { ...values, samples: [], orders: [], audits: [] },
  z
    .looseObject({
      time: clockTime,
      samples: linesForm,
      orders: linesForm,
      audits: auditsForm,
    })
    .refine(values => values.outcome === 'met' || values.reason, {
      path: ['reason'],
      error: 'Choose a reason',
    }),
);

function startingValues(state, { outletId, call, id, clock }) {
  const { rcpa, ...values } = calls.formValues(call);
  if (call) {
    return {
      ...values,
      id: call.id,
      outletId: call.outletId,
      baseRev: call.rev,
      time: timeIn(call.time, clock.timeZone),
      audits: auditsOf(rcpa),
      alsoMet: [],
    };
  }
  const ordered = lastOrder(selectVisitsOf(state)(outletId));
  const supplier = selectParty(state, ordered?.stockistId);
  return {
    ...values,
    id,
    outletId,
    time: timeIn(clock.now, clock.timeZone),
    stockistId: supplier && !supplier.retired ? supplier.id : null,
    audits: [],
    alsoMet: [],
  };
}

// The call's form, kept as a draft on every change. `resumed` says that it opened on such a draft.
export default function useCallForm(params, call) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { preventedRoutes } = usePreventRemoveContext();
  const dispatch = useDispatch();
  const store = useStore();
  const { device } = useServices();
  const draftKey = callDraftKey(params);
  const [{ fresh, draft, unlisted }] = useState(() => ({
    fresh: startingValues(store.getState(), {
      outletId: params.outletId,
      call,
      id: device.newId(),
      clock: dispatch(readClock()),
    }),
    draft: selectDraft(store.getState(), draftKey),
    // Stands in for an outlet that has left the rep's list, or leaves it while the form is open.
    unlisted: selectRecord(store.getState(), 'outlets', params.outletId) ?? {
      id: params.outletId,
      name: call?.outletName,
      type: call?.outletType,
    },
  }));
  const [resumed, setResumed] = useState(Boolean(draft));
  const [failure, setFailure] = useState(null);
  // From the first tap on Save: a second tap must not save, nor a late keystroke bring the draft back.
  const saving = useRef(false);

  const outletOf = values =>
    selectRecord(store.getState(), 'outlets', values.outletId) ?? unlisted;

  // Back to the day's work, but never past a form that has unsaved changes.
  const leave = () => {
    const below = navigation.getState().routes.slice(0, -1).reverse();
    const steps =
      below.findIndex(
        route =>
          RETURN_TO.includes(route.name) ||
          preventedRoutes[route.key]?.preventRemove,
      ) + 1;
    if (params.callId || !steps) goBack();
    else navigation.pop(steps);
  };

  const onStored = () => {
    leave();
    toast(SAVED);
  };

  // Made outside React, so that the form's own state changes redraw only the fields that watch them.
  const [form] = useState(() =>
    createFormControl({
      resolver: zodResolver(schema),
      // A draft may be older than one of the fields.
      defaultValues: { ...fresh, ...draft?.values },
    }),
  );

  const save = async () => {
    if (saving.current) return;
    const { data } = schema.safeParse(form.getValues());
    // Submitting shows each fault beside its field.
    if (!data) return form.handleSubmit(noop)();
    saving.current = true;
    const { audits, ...values } = data;
    const rcpa = outletOf(values).type === 'chemist' ? auditLines(audits) : [];
    try {
      await dispatch(
        saveCall(
          { ...values, rcpa, date: params.date },
          { dropDraft: draftKey, onStored },
        ),
      );
    } catch ({ field, message }) {
      saving.current = false;
      if (field)
        await form.handleSubmit(() => form.setError(field, { message }))();
      else setFailure(message);
    }
  };

  const keepDraft = useRef();
  keepDraft.current = live => {
    setFailure(null);
    // Copied, since the form mutates its values.
    const values = JSON.parse(JSON.stringify(live));
    // A form that is back to its starting values leaves no draft.
    const kept = isEqual(values, fresh)
      ? null
      : { params, outletName: outletOf(values).name, values };
    dispatch(saveDraft(draftKey, kept)).catch(toastFailure);
  };

  const { watch } = form;
  useEffect(
    () =>
      watch((values, { name }) => {
        if (name && !saving.current) keepDraft.current(values);
      }).unsubscribe,
    [watch],
  );

  // The previous call's toast would seem to be about this one.
  useEffect(() => hideToast(SAVED), []);

  const startOver = () => {
    form.reset(fresh);
    setResumed(false);
  };
  return { form, save, failure, draftKey, resumed, startOver, unlisted };
}
