import { useMemo } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { rankProducts } from '../../../../domain/calls/callEntry';
import Screen from '../../../Content/Screen';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import sticky from '../../../Control/Layout/sticky';
import { Submits } from '../../../Control/Form/useFault';
import { useFormat } from '../../../Hooks/useFormat';
import { useRecord } from '../../../Hooks/useRecords';
import { selectProductsByName } from '../../../Redux/callSelectors';
import { selectVisitsOf } from '../../../Redux/visitSelectors';
import { makeStyles, useWide } from '../../../Themes/theme';
import discardDraft from '../discardDraft';
import useCallForm from '../useCallForm';
import { outletDetail } from '../words';
import CallBody from './CallBody';
import Outcome from './Outcome';
import Recall from './Recall';
import Refusal from './Refusal';
import SaveBar from './SaveBar';

// The visits before this call, and the products with the outlet's own first.
function useHistory(outletId, { date, time }, id, focusIds) {
  const visits = useSelector(
    state =>
      selectVisitsOf(state)(outletId).filter(
        visit =>
          visit.id !== id && (time ? visit.time < time : visit.date <= date),
      ),
    shallowEqual,
  );
  const catalogue = useSelector(selectProductsByName);
  return useMemo(
    () => ({ visits, products: rankProducts(catalogue, visits, focusIds) }),
    [visits, catalogue, focusIds],
  );
}

// Runs the form's life cycle apart from the screen, which its state changes would otherwise redraw.
function FormHost({ form, children }) {
  const { formState } = useForm({ formControl: form.formControl });
  return <Submits value={formState.submitCount}>{children}</Submits>;
}

export default function CallForm({ params, call }) {
  const { form, save, failure, draftKey, resumed, startOver, unlisted } =
    useCallForm(params, call);
  const dispatch = useDispatch();
  const format = useFormat();
  const wide = useWide();
  const styles = useStyles();
  const { date } = params;
  const outletId = useWatch({ control: form.control, name: 'outletId' });
  const listed = useRecord('outlets', outletId);
  const outlet = listed ?? unlisted;
  const area = useRecord('routeAreas', outlet.routeAreaId);
  const history = useHistory(
    outletId,
    call ?? params,
    form.getValues('id'),
    outlet.focusProductIds,
  );

  const discard = async () =>
    (await discardDraft(dispatch, draftKey, outlet.name)) && startOver();

  return (
    <FormProvider {...form}>
      <FormHost form={form}>
        <Screen
          title={outlet.name}
          subtitle={`${format.relativeDate(date)} · ${outletDetail(outlet, area?.name)}`}
          width={wide ? 'page' : 'form'}
          footer={<SaveBar date={date} failure={failure} onSave={save} />}
        >
          <Row align="flex-start" gap="md" style={!wide && styles.stacked}>
            <Stack style={wide && styles.side}>
              {call?.syncState === 'error' && <Refusal call={call} />}
              {!listed && !call && (
                <Notice
                  tone="warning"
                  title="This outlet has left your list"
                  message="An admin may have moved it. A call on it cannot be saved until it is back."
                />
              )}
              {resumed && (
                <Notice
                  icon="pencil-outline"
                  message="Your draft is back, as you left it."
                  action={{ label: 'Start over', onPress: discard }}
                />
              )}
              <Recall {...{ outlet, date }} visits={history.visits} />
              <Outcome outletType={outlet.type} />
            </Stack>
            <Stack grow={wide}>
              <CallBody {...{ outlet, date, call }} {...history} />
            </Stack>
          </Row>
        </Screen>
      </FormHost>
    </FormProvider>
  );
}

const useStyles = makeStyles(({ space }) => ({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  // The padding keeps it off the header once it sticks.
  side: {
    width: '40%',
    marginTop: -space.md,
    paddingTop: space.md,
    ...sticky.top,
  },
}));
