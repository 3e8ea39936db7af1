import unionBy from 'lodash/unionBy.js';
import { useSelector } from 'react-redux';
import { monthRange } from '../../../domain/dates/dates.js';
import { countedSales } from '../../../domain/sales/sales.js';
import Loadable from '../../Content/Loadable';
import TabbedScreen from '../../Content/TabbedScreen';
import Empty from '../../Control/Display/Empty';
import MonthStepper from '../../Control/Calendar/MonthStepper';
import Notice from '../../Control/Display/Notice';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMonth } from '../../Hooks/useMonth.js';
import { useList } from '../../Hooks/useRecords.js';
import {
  selectAcceptedSales,
  selectBasis,
} from '../../Redux/salesSelectors.js';
import Entries from './Page/Entries';
import { ByMonth, ByProduct } from './Page/SalesTables';
import useHeldMonth from './useHeldMonth';

const KINDS = [
  { value: 'secondary', label: 'Secondary' },
  { value: 'primary', label: 'Primary' },
];
const MEANINGS = {
  secondary: 'Enter what each stockist sold to chemists.',
  primary: 'Enter what the company sold to each stockist.',
};

export default function SalesScreen({ navigation, route }) {
  const format = useFormat();
  const { month, setMonth, isOlder, older, query } = useMonth();
  const { min, max } = useHeldMonth();
  const basis = useSelector(selectBasis);
  const kind =
    KINDS.find(({ value }) => value === route.params?.kind)?.value ?? basis;
  const isShown = sale => sale.month === month && sale.kind === kind;
  const held = useList('sales');
  const heldAccepted = useSelector(selectAcceptedSales);
  const accepted = (older?.sales ?? heldAccepted).filter(isShown);
  const entered = isOlder
    ? accepted
    : unionBy(held.filter(isShown), accepted, 'id');
  const changeable = !isOlder && month <= max;

  const openEntry = parties =>
    navigation.navigate('SalesEntry', { month, kind, ...parties });

  return (
    <TabbedScreen
      title="Sales"
      width="form"
      tabs={{
        label: 'Kind of sales',
        options: KINDS,
        value: kind,
        onChange: next => navigation.setParams({ kind: next }),
      }}
      floating={
        changeable && {
          label: 'Add sales',
          icon: 'plus',
          onPress: () => openEntry(),
        }
      }
    >
      <MonthStepper value={month} max={max} onChange={setMonth} />
      {isOlder && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={`Months before ${format.month(min)} can only be read. The office corrects them with an upload.`}
        />
      )}
      <Loadable {...query}>
        {entered.length ? (
          <>
            <Entries
              sales={entered}
              accepted={accepted}
              onOpen={changeable && openEntry}
            />
            <ByProduct sales={countedSales(accepted)} />
          </>
        ) : (
          <Empty
            icon="cart-outline"
            title={`No ${kind} sales entered for ${format.month(month)}`}
            message={
              changeable &&
              `${MEANINGS[kind]}${kind === basis ? ' These count towards your target.' : ''}`
            }
          />
        )}
      </Loadable>
      <ByMonth
        sales={countedSales(heldAccepted)}
        months={monthRange(min, max).reverse()}
        onMonth={setMonth}
      />
    </TabbedScreen>
  );
}
