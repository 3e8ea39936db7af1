import { monthOf } from '../../../domain/dates/dates.js';
import { paceOf } from '../../../domain/sales/sales.js';
import { progressTone } from '../../Themes/theme';

const UNDER_WAY = {
  success: 'Nearly on pace',
  warning: 'Behind',
  danger: 'Far behind',
};
const ENDED = {
  success: 'Nearly met',
  warning: 'Short of target',
  danger: 'Short of target',
};

// The colour of any goal that builds up over whole months, so that a rep on course is not shown red on the 5th.
export function paceTone(percent, gonePct) {
  const pace = paceOf(percent, gonePct);
  return pace === null ? undefined : progressTone(pace);
}

export function describePace(achievementPct, gonePct) {
  const tone = paceTone(achievementPct, gonePct);
  if (!tone) {
    return {
      tone: 'neutral',
      label: achievementPct === null ? 'No target set' : 'Not begun',
    };
  }
  if (achievementPct >= 100) return { tone, label: 'Target met' };
  if (gonePct === 100) return { tone, label: ENDED[tone] };
  const onPace = paceOf(achievementPct, gonePct) >= 100;
  return { tone, label: onPace ? 'On pace' : UNDER_WAY[tone] };
}

// Over several months, each one's own target weighs in, so this is no longer a share of the time.
export const describeDue = (duePct, period) =>
  monthOf(period.from) === monthOf(period.to)
    ? describeGone(duePct, period)
    : `${Math.round(duePct)}% is due by today`;

export const describeGone = (gonePct, { from, to }) =>
  `${Math.round(gonePct)}% of the ${monthOf(from) === monthOf(to) ? 'month' : 'period'} gone`;
