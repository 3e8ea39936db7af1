// Figures and dates as people read them, in the company's currency and zone. A missing value is a dash.
import memoize from 'lodash/memoize.js';
import moment from 'moment';
import { dateIn, daysBetween, timeIn } from '../../domain/dates/dates.js';

const DASH = '–';
const NEAR_DAYS = { '-1': 'Tomorrow', 0: 'Today', 1: 'Yesterday' };

const orDash = format => value =>
  value === null || value === undefined ? DASH : format(value);
// moment is slow on phones, and lists repeat the same few dates.
const calendarFormat = pattern =>
  orDash(memoize(text => moment.utc(text).format(pattern)));
const numberFormat = memoize(
  (locale, options) => new Intl.NumberFormat(locale, options),
  (locale, options) => locale + JSON.stringify(options),
);

const date = calendarFormat('D MMM YYYY');
const shortDate = calendarFormat('D MMM');
const day = calendarFormat('ddd, D MMM');
const longDay = calendarFormat('dddd, D MMMM');
const weekday = calendarFormat('ddd');
const month = calendarFormat('MMMM YYYY');
const shortMonth = calendarFormat('MMM YY');

export const monthName = number => moment.months(number - 1);
export const weekdayName = number => moment().isoWeekday(number).format('dddd');

export function createFormat({ currency, timeZone, today }) {
  const locale = currency === 'INR' ? 'en-IN' : 'en-US';
  const figure = options =>
    orDash(value => numberFormat(locale, options).format(value));
  const inCurrency = places =>
    figure({
      style: 'currency',
      currency,
      minimumFractionDigits: places,
      maximumFractionDigits: places,
    });
  const [wholeMoney, exactMoney] = [inCurrency(0), inCurrency(2)];
  const number = figure({ maximumFractionDigits: 2 });
  const time = orDash(instant => timeIn(instant, timeZone));
  const nearDate = text =>
    text.slice(0, 4) === today?.slice(0, 4) ? shortDate(text) : date(text);
  const relativeDate = orDash(
    text => NEAR_DAYS[daysBetween(text, today)] ?? nearDate(text),
  );

  return {
    number,
    // ₹1,250 or ₹1,250.50. Columns of a table line up with exactMoney; headline figures use wholeMoney.
    money: value => (Number.isInteger(value) ? wholeMoney : exactMoney)(value),
    exactMoney,
    wholeMoney,
    percent: orDash(value => `${number(value)}%`),
    average: figure({ minimumFractionDigits: 2, maximumFractionDigits: 2 }),
    count: (value, one, many = `${one}s`) =>
      `${number(value)} ${value === 1 ? one : many}`,
    date,
    shortDate,
    birthday: monthAndDay => shortDate(`2000-${monthAndDay}`),
    day,
    longDay,
    weekday,
    month,
    shortMonth,
    relativeDate,
    ago: orDash(text => {
      const days = daysBetween(text, today);
      return (
        NEAR_DAYS[days] ??
        (days > 0 && days < 60 ? `${days} days ago` : nearDate(text))
      );
    }),
    time,
    instant: orDash(
      instant => `${relativeDate(dateIn(instant, timeZone))}, ${time(instant)}`,
    ),
  };
}
