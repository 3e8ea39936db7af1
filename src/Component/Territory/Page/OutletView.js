import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { historyIds } from '../../../../domain/outlets/merges.js';
import {
  auditSummary,
  salesSummary,
} from '../../../../domain/outlets/outletHistory.js';
import TabbedScreen from '../../../Content/TabbedScreen';
import Notice from '../../../Control/Display/Notice';
import Spinner from '../../../Control/Display/Spinner';
import { useFormat } from '../../../Hooks/useFormat.js';
import { restore, retire } from '../retire';
import { joined, kindOf } from '../words';
import OutletAudit from './OutletAudit';
import OutletOverview from './OutletOverview';
import OutletSales from './OutletSales';
import { OrderHistory, VisitHistory } from './VisitHistory';

export const FIGURES = {
  audit: 'Audits by other reps',
  sales: 'Sales by other reps',
};

function MissingHistory({ what, loading, retry }) {
  if (loading) return <Spinner small label={`Loading ${what.toLowerCase()}`} />;
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={
        retry
          ? `${what} could not be loaded.`
          : `${what} will show when you are online.`
      }
      action={retry && { label: 'Try again', onPress: retry }}
    />
  );
}

// An outlet as every role sees it. Without `onChange` it is read-only.
// `missing` is as useWholeHistory gives it, and `missingFigures` as useWholeFigures does.
export default function OutletView({
  outlet,
  links,
  visits,
  missing = { visits: 0, orders: 0 },
  missingFigures,
  audits,
  areasById,
  sales,
  products,
  onChange,
  onStartCall,
  notice,
  summary,
  periodName,
}) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const format = useFormat();
  const { id, name } = outlet;
  const audit = useMemo(
    () => auditSummary(historyIds(outlet), audits, areasById),
    [outlet, audits, areasById],
  );
  const months = useMemo(
    () => salesSummary(historyIds(outlet), sales),
    [outlet, sales],
  );
  const orders = visits.filter(call => call.orders.length);

  const tabs = [
    { value: 'overview', label: 'Overview' },
    { value: 'visits', label: 'Visits', count: visits.length + missing.visits },
    { value: 'orders', label: 'Orders', count: orders.length + missing.orders },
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
        onChange && !outlet.mergedInto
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
      {notice}
      {outlet.syncState === 'error' && (
        <Notice
          tone="danger"
          title="The server refused this outlet"
          message={outlet.syncMessage}
          action={{ label: 'Fix', onPress: edit }}
        />
      )}
      {outlet.mergedInto && (
        <Notice
          tone="info"
          title={outlet.retiredReason}
          message="The whole history is there."
          action={{
            label: 'Open',
            onPress: () =>
              navigation.replace('Outlet', { outletId: outlet.mergedInto }),
          }}
        />
      )}
      {outlet.retired && !outlet.mergedInto && (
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
          {...{ outlet, links, visits, products, summary }}
          isPartial={missing.visits > 0}
          onRetire={
            onChange && !outlet.retired && (() => retire(name, onChange))
          }
        />
      )}
      {missing[tab] > 0 && (
        <MissingHistory
          {...missing}
          what={format.count(
            missing[tab],
            tab === 'visits' ? 'earlier visit' : 'earlier order',
          )}
        />
      )}
      {missingFigures && tab in FIGURES && (
        <MissingHistory {...missingFigures} what={FIGURES[tab]} />
      )}
      {tab === 'visits' && <VisitHistory visits={visits} products={products} />}
      {tab === 'orders' && <OrderHistory orders={orders} products={products} />}
      {tab === 'audit' && (audit || !missingFigures) && (
        <OutletAudit {...{ audit, products, periodName }} />
      )}
      {tab === 'sales' && (months.length > 0 || !missingFigures) && (
        <OutletSales {...{ months, products, periodName }} />
      )}
    </TabbedScreen>
  );
}
