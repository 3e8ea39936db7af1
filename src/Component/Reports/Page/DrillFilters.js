import Chip from '../../../Control/Button/Chip';
import { Row } from '../../../Control/Layout/Layout';
import { STATES } from '../words';

function nameOf({ param, label, value, name }) {
  if (value === 'none') return `No ${label.toLowerCase()}`;
  const state =
    (param === 'status' || param === 'standing') && STATES[value].label;
  return `${label}: ${name ?? (state || (param.endsWith('Id') ? 'chosen one' : value))}`;
}

// The filters that a drill-down has added, and the shortcuts to ready-made lists.
export default function DrillFilters({
  report: { narrowings, shortcuts },
  params,
  onChange,
}) {
  // The team has a field of its own.
  const activeFilters = narrowings.filter(
    ({ param, value }) => param !== 'teamId' || value === 'none',
  );
  const offered = shortcuts.filter(shortcut =>
    Object.entries(shortcut.params).some(
      ([param, value]) => params[param] !== value,
    ),
  );
  if (!activeFilters.length && !offered.length) return null;
  return (
    <Row wrap gap={0}>
      {activeFilters.map(filter => (
        <Chip
          key={filter.param}
          selected
          icon="close"
          label={nameOf(filter)}
          onPress={() => onChange({ [filter.param]: undefined })}
        />
      ))}
      {offered.map(shortcut => (
        <Chip
          key={shortcut.label}
          dataSet={{ print: 'hide' }}
          icon="filter-variant"
          label={shortcut.label}
          onPress={() => onChange(shortcut.params)}
        />
      ))}
    </Row>
  );
}
