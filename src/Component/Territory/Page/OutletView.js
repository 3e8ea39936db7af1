import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  auditSummary,
  salesSummary,
} from '../../../../domain/outlets/outletHistory.js';
import TabbedScreen from '../../../Content/TabbedScreen';
import Notice from '../../../Control/Display/Notice';
import { restore, retire } from '../retire';
import { joined, kindOf } from '../words';
import OutletAudit from './OutletAudit';
import OutletOverview from './OutletOverview';
import OutletSales from './OutletSales';
import { OrderHistory, VisitHistory } from './VisitHistory';

// An outlet as every role sees it. Without `onChange` it is read-only.
export default function OutletView({
  outlet,
  visits,
  audits,
  areasById,
  sales,
  products,
  onChange,
  onStartCall,
}) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { id, name } = outlet;
  const audit = useMemo(
    () => auditSummary(id, audits, areasById),
    [id, audits, areasById],
  );
  const months = useMemo(() => salesSummary(id, sales), [id, sales]);
  const orders = visits.filter(call => call.orders.length);

  const tabs = [
    { value: 'overview', label: 'Overview' },
    { value: 'visits', label: 'Visits', count: visits.length },
    { value: 'orders', label: 'Orders', count: orders.length },
    outlet.type === 'doctor'
      ? { value: 'audit', label: 'Audit' }
      : { value: 'sales', label: 'Sales' },
  ];
  const tab = tabs.some(({ value }) => value === params.tab)
    ? params.tab
    : 'overview';
  const edit = () => navigation.navigate('OutletForm', { outletId: id });

  return (
    <TabbedScreen
      title={name}
      subtitle={joined([kindOf(outlet), outlet.areaName])}
      action={
        onChange
          ? { icon: 'pencil-outline', label: 'Edit', onPress: edit }
          : undefined
      }
      tabs={{
        label: 'Outlet',
        options: tabs,
        value: tab,
        onChange: next => navigation.setParams({ tab: next }),
      }}
      floating={
        onStartCall &&
        !outlet.retired && {
          label: 'Start call',
          icon: 'clipboard-plus-outline',
          onPress: onStartCall,
        }
      }
    >
      {outlet.syncState === 'error' && (
        <Notice
          tone="danger"
          title="The server refused this outlet"
          message={outlet.syncMessage}
          action={{ label: 'Fix', onPress: edit }}
        />
      )}
      {outlet.retired && (
        <Notice
          tone="warning"
          title="Retired"
          message={outlet.retiredReason}
          action={
            onChange && {
              label: 'Restore',
              onPress: () => restore(name, onChange),
            }
          }
        />
      )}
      {tab === 'overview' && (
        <OutletOverview
          {...{ outlet, visits, products }}
          onRetire={
            onChange && !outlet.retired && (() => retire(name, onChange))
          }
        />
      )}
      {tab === 'visits' && <VisitHistory visits={visits} products={products} />}
      {tab === 'orders' && <OrderHistory orders={orders} products={products} />}
      {tab === 'audit' && <OutletAudit audit={audit} products={products} />}
      {tab === 'sales' && <OutletSales months={months} products={products} />}
    </TabbedScreen>
  );
}
