import { useSelector } from 'react-redux';
import { monthRange } from '../../../domain/dates.js';
import { countedSales } from '../../../domain/sales.js';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Empty';
import MonthStepper from '../../Control/MonthStepper';
import Tabs from '../../Control/Tabs';
import { useFormat } from '../../Hooks/useFormat.js';
import { useList } from '../../Hooks/useRecords.js';
import { selectAcceptedSales } from '../../Redux/salesSelectors.js';
import Entries from './Page/Entries';
import { ByMonth, ByProduct } from './Page/SalesTables';
import useHeldMonth from './useHeldMonth';

const KINDS = [
  { value: 'secondary', label: 'Secondary' },
  { value: 'primary', label: 'Primary' },
];
const MEANINGS = {
  secondary:
    'Enter what each stockist sold to chemists. These count towards your target.',
  primary: 'Enter what the company sold to each stockist.',
};

export default function SalesScreen({ navigation, route }) {
  const format = useFormat();
  const { month, min, max } = useHeldMonth(route.params?.month);
  const kind = route.params?.kind === 'primary' ? 'primary' : 'secondary';
  const isShown = sale => sale.month === month && sale.kind === kind;
  const entered = useList('sales').filter(isShown);
  const counted = countedSales(useSelector(selectAcceptedSales));

  const openEntry = parties =>
    navigation.navigate('SalesEntry', { month, kind, ...parties });
  const showMonth = next => navigation.setParams({ month: next });

  return (
    <Screen
      title="Sales"
      width="form"
      top={
        <Tabs
          label="Kind of sales"
          options={KINDS}
          value={kind}
          onChange={next => navigation.setParams({ kind: next })}
        />
      }
      floating={{
        label: 'Add sales',
        icon: 'plus',
        onPress: () => openEntry(),
      }}
    >
      <MonthStepper value={month} {...{ min, max }} onChange={showMonth} />
      {entered.length ? (
        <>
          <Entries sales={entered} counted={counted} onOpen={openEntry} />
          <ByProduct sales={counted.filter(isShown)} />
        </>
      ) : (
        <Empty
          icon="cart-outline"
          title={`No ${kind} sales entered for ${format.month(month)}`}
          message={MEANINGS[kind]}
        />
      )}
      <ByMonth
        sales={counted}
        months={monthRange(min, max).reverse()}
        onMonth={showMonth}
      />
    </Screen>
  );
}
