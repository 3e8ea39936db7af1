import max from 'lodash/max.js';
import sortBy from 'lodash/sortBy.js';
import { useSelector } from 'react-redux';
import { monthOf } from '../../../domain/dates/dates.js';
import { BASES, timeGone } from '../../../domain/sales/sales.js';
import Screen from '../../Content/Screen';
import Section from '../../Content/Section';
import Empty from '../../Control/Display/Empty';
import List from '../../Control/List/List';
import MonthStepper from '../../Control/Calendar/MonthStepper';
import { useFormat } from '../../Hooks/useFormat.js';
import { useById, useList, useToday } from '../../Hooks/useRecords.js';
import { selectOutlook } from '../../Redux/outlookSelectors.js';
import { selectAchievement, selectBasis } from '../../Redux/salesSelectors.js';
import useHeldMonth from '../Sales/useHeldMonth';
import ProductProgress from './Items/ProductProgress';
import MonthTarget from './Page/MonthTarget';
import Outlook from './Page/Outlook';

export default function MyTargetsScreen({ navigation, route }) {
  const today = useToday();
  const format = useFormat();
  const products = useById('products');
  const thisMonth = monthOf(today);
  const latest = max(useList('targets').map(target => target.month));
  const { month, ...bounds } = useHeldMonth(route.params?.month, latest);
  const whole = useSelector(state => selectAchievement(state, month));
  const outlook = useSelector(state => selectOutlook(state, month));
  const basis = useSelector(selectBasis);
  const gone = timeGone(month, month, today);
  const rows = sortBy(
    whole.products,
    row => -row.remainingValue,
    row => products[row.productId]?.name,
  );

  return (
    <Screen
      title="My targets"
      width="form"
      scroll={false}
      floating={
        month <= thisMonth && {
          label: 'Enter sales',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('Sales', { month }),
        }
      }
    >
      <List
        data={rows}
        keyOf={row => row.productId}
        header={
          <>
            <MonthStepper
              value={month}
              {...bounds}
              onChange={next => navigation.setParams({ month: next })}
            />
            <MonthTarget title={BASES[basis]} month={month} />
            <Outlook {...outlook} />
            {rows.length > 0 && (
              <Section
                title="Products, most to sell first"
                detail={
                  whole.remainingValue > 0
                    ? `${format.wholeMoney(whole.remainingValue)} to go`
                    : undefined
                }
              />
            )}
          </>
        }
        renderItem={row => (
          <ProductProgress
            product={products[row.productId]}
            row={row}
            gone={gone}
            monthHasSales={whole.hasSales}
          />
        )}
        empty={
          <Empty
            icon="bullseye-arrow"
            title="Nothing to show for this month"
            message="Targets that the office sets appear here after the next sync."
          />
        }
      />
    </Screen>
  );
}
