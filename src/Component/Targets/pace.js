import { paceOf } from '../../../domain/sales/sales.js';
import { progressTone } from '../../Themes/theme';

// Colours follow the pace, so that a rep on course is not shown red on the 5th.
export function describePace(achievementPct, gonePct) {
  const pace = paceOf(achievementPct, gonePct);
  if (pace === null) {
    return {
      tone: 'neutral',
      label: achievementPct === null ? 'No target set' : 'Not begun',
    };
  }
  if (achievementPct >= 100) return { tone: 'success', label: 'Target met' };
  const tone = progressTone(pace);
  if (gonePct === 100)
    return {
      tone: tone === 'danger' ? tone : 'warning',
      label: 'Short of target',
    };
  if (pace >= 100) return { tone, label: 'On pace' };
  const words = {
    success: 'Nearly on pace',
    warning: 'Behind',
    danger: 'Far behind',
  };
  return { tone, label: words[tone] };
}
