import { useSelector } from 'react-redux';
import { monthEnd, monthStart } from '../../../domain/dates/dates.js';
import { countedSales } from '../../../domain/sales/sales.js';
import LeftOut from '../../Content/LeftOut';
import Loadable from '../../Content/Loadable';
import { statePills } from '../../Content/RequestState';
import Screen from '../../Content/Screen';
import { Grid } from '../../Control/Layout/Layout';
import ListRow from '../../Control/List/ListRow';
import MonthStepper from '../../Control/Calendar/MonthStepper';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMonth } from '../../Hooks/useMonth.js';
import { useToday } from '../../Hooks/useRecords.js';
import { selectStatement } from '../../Redux/expenseSelectors.js';
import { selectPlanVersions } from '../../Redux/planSelectors.js';
import { selectAcceptedSales } from '../../Redux/salesSelectors.js';
import { selectRefused } from '../../Redux/selectors.js';
import SalesTable from './Page/SalesTable';

function planPills({ current, approved }) {
  if (!current) return [{ label: 'No plan' }];
  if (!approved || approved === current) return statePills(current);
  const [revision, ...rest] = statePills(current);
  const label = `Revision: ${revision.label.toLowerCase()}`;
  return [...statePills(approved), { ...revision, label }, ...rest];
}

export default function RepReportsScreen({ navigation }) {
  const { month, thisMonth, setMonth, isOlder, older, query } = useMonth();
  const statement = useSelector(state => selectStatement(state, month, older));
  const plans = useSelector(state => selectPlanVersions(state, month, older));
  const heldSales = useSelector(selectAcceptedSales);
  const refused = useSelector(selectRefused('sales'));
  const today = useToday();
  const format = useFormat();

  const sales = countedSales(
    older?.sales ?? heldSales.filter(sale => sale.month === month),
  );
  const ofKind = kind => sales.filter(sale => sale.kind === kind);
  const range = {
    from: monthStart(month),
    to: month === thisMonth ? today : monthEnd(month),
  };
  const open = name => () => navigation.navigate(name, { month });

  return (
    <Screen title="Reports">
      <MonthStepper value={month} onChange={setMonth} max={thisMonth} />
      <Loadable {...query}>
        <Grid min={400} gap="sm">
          <ListRow
            icon="clipboard-text-outline"
            title="Daily call report"
            detail="For a day or a range of days"
            onPress={() => navigation.navigate('DcrReport', range)}
          />
          <ListRow
            icon="chart-line"
            title="Sales"
            detail={
              isOlder
                ? 'The month’s entries'
                : 'Enter or correct the month’s figures'
            }
            onPress={open('Sales')}
          />
          <ListRow
            icon="calendar-month-outline"
            title="Tour plan"
            pills={planPills(plans)}
            onPress={open('TourPlan')}
          />
          <ListRow
            icon="receipt-text-outline"
            title="Expense statement"
            pills={statePills(statement)}
            value={format.money(statement.total)}
            onPress={open('Expenses')}
          />
        </Grid>
        <LeftOut
          count={refused.filter(({ data }) => data.month === month).length}
          noun="sale"
        />
        <Grid min={400}>
          <SalesTable title="Primary sales" sales={ofKind('primary')} />
          <SalesTable title="Secondary sales" sales={ofKind('secondary')} />
        </Grid>
      </Loadable>
    </Screen>
  );
}
