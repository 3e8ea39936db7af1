import { useSelector } from 'react-redux';
import { timeGone } from '../../../domain/sales/sales.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useToday } from '../../Hooks/useRecords.js';
import { selectAchievement } from '../../Redux/salesSelectors.js';
import { describePace } from './pace';

// A rep's achievement in a month, with its `pace`. Without a target or sales, `headline` and `note` say so instead.
export default function useMonthTarget(month) {
  const achievement = useSelector(state => selectAchievement(state, month));
  const { targetValue, achievedValue, achievementPct, hasSales } = achievement;
  const format = useFormat();
  const gone = timeGone(month, month, useToday());
  const name = format.month(month);
  const noSales = `No sales entered for ${name}`;
  if (achievementPct === null) {
    const sold = `${format.wholeMoney(achievedValue)} sold in ${name}`;
    return { headline: 'No target set', note: hasSales ? sold : noSales };
  }
  if (!hasSales) {
    return {
      headline: `${format.wholeMoney(targetValue)} target`,
      note: gone ? noSales : `${name} has not begun`,
    };
  }
  return { ...achievement, gone, pace: describePace(achievementPct, gone) };
}
