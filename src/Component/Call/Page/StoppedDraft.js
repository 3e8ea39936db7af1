import { useNavigation } from '@react-navigation/native';
import unionBy from 'lodash/unionBy';
import { useDispatch } from 'react-redux';
import { hasQuantity } from '../../../../domain/calls/audit';
import { clockTime, readableLines } from '../../../../domain/calls/callEntry';
import { priceOrders } from '../../../../domain/calls/calls';
import { instantAt } from '../../../../domain/dates/dates';
import Screen from '../../../Content/Screen';
import Button from '../../../Control/Button/Button';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat';
import { useById, useSettings } from '../../../Hooks/useRecords';
import useGoBack from '../../../Content/useGoBack';
import { callDraftKey } from '../../../Redux/draftSelectors';
import discardDraft from '../discardDraft';
import CallReport from './CallReport';

// The draft as the call that it would have become, with each quantity as it was typed.
function useDraftedCall({ params: { date }, outletName, values }) {
  const outlets = useById('outlets');
  const areas = useById('routeAreas');
  const products = useById('products');
  const { timeZone } = useSettings();
  const outlet = outlets[values.outletId];
  const time = instantAt(
    date,
    clockTime.safeParse(values.time).data ?? '00:00',
    timeZone,
  );
  const { orders, orderValue } = priceOrders(
    { orders: readableLines(values.orders), time },
    products,
  );
  return {
    ...outlet,
    ...values,
    orders: unionBy(orders, values.orders, 'productId'),
    orderValue,
    date,
    time,
    outletName,
    outletType: outlet?.type,
    areaName: areas[outlet?.routeAreaId]?.name,
    stockistName: outlets[values.stockistId]?.name,
    audits: values.audits.filter(hasQuantity).map(audit => ({
      ...audit,
      doctorName: outlets[audit.doctorId]?.name,
      competitors: audit.competitors.filter(rival => rival.name || rival.qty),
    })),
  };
}

// A draft that cannot be saved, for `reason`, and can still be read.
export default function StoppedDraft({ draft, reason }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const format = useFormat();
  const call = useDraftedCall(draft);
  const products = useById('products');
  const assets = useById('assets');
  const { params, outletName } = draft;
  const discard = async () =>
    (await discardDraft(dispatch, callDraftKey(params), outletName)) &&
    goBack();
  return (
    <Screen
      width="form"
      title={outletName}
      subtitle={format.longDay(params.date)}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            tone="danger"
            icon="trash-can-outline"
            title="Discard"
            onPress={discard}
          />
          <Button
            grow
            title="Open the day"
            onPress={() => navigation.popTo('Day', { date: params.date })}
          />
        </>
      }
    >
      <Notice
        tone="warning"
        icon="lock-outline"
        title="This draft is not in your report"
        message={reason}
      />
      <CallReport
        {...{ call, products, assets }}
        pill={{ label: 'Draft', tone: 'warning' }}
      />
    </Screen>
  );
}
