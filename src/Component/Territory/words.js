// How the territory's screens name and draw things.
import { OUTLET_TYPE_LABELS } from '../../../domain/outlets/outlets.js';
import { daysText, hoursText } from '../../../domain/outlets/sittings.js';

export const TABS = {
  route: { label: 'Route', one: 'outlet', type: 'doctor' },
  doctors: { label: 'Doctors', one: 'doctor', type: 'doctor' },
  chemists: { label: 'Chemists', one: 'chemist', type: 'chemist' },
  stockists: { label: 'Stockists', one: 'stockist', type: 'stockist' },
};

export const TYPE_ICONS = {
  doctor: 'doctor',
  chemist: 'mortar-pestle-plus',
  stockist: 'warehouse',
  superStockist: 'truck-outline',
};

export const optionsOf = labels =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const joined = parts => parts.filter(Boolean).join(' · ');

export const kindOf = outlet =>
  outlet.speciality ?? OUTLET_TYPE_LABELS[outlet.type];

export const sittingsOf = ({ visitDays, visitHours }) =>
  joined([daysText(visitDays), hoursText(visitHours)]);

export const registrationLabel = isDoctor =>
  isDoctor ? 'Registration number' : 'Licence number';

export const visitsPill = ({ done, required, due }) => ({
  label: `${done} of ${required} ${required === 1 ? 'visit' : 'visits'}`,
  tone: !due ? 'success' : done ? 'info' : 'neutral',
  icon: due ? undefined : 'check',
});
