import { timeIn } from '../../../domain/dates/dates.js';

export function greetingAt({ now, timeZone }) {
  const time = timeIn(now, timeZone);
  if (time < '12:00') return 'Good morning';
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}
