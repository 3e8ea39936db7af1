import { useEffect, useState } from 'react';
import { isDate } from '../../../../domain/dates/dates.js';
import { namedPeriods, periodFault } from '../../../../domain/dates/periods.js';
import Card from '../../../Control/Display/Card';
import DateField from '../../../Control/Form/DateField';
import FieldButton from '../../../Control/Form/FieldButton';
import { Grid, Stack } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import PickerField from '../../../Control/Form/PickerField';
import Select from '../../../Control/Form/Select';
import { useSettings, useToday } from '../../../Hooks/useRecords.js';
import { useWide } from '../../../Themes/theme';
import { useHasTeams } from '../teams';
import TeamField from './TeamField';

const ALL = 'all';
const NOBODY = {
  teamId: undefined,
  direct: undefined,
  repId: undefined,
  vacantId: undefined,
};

function Choice({ label, everything, options, value, onChange }) {
  return (
    <PickerField
      label={label}
      value={value ?? ALL}
      options={[{ value: ALL, label: everything }, ...options]}
      onChange={next => onChange(next === ALL ? undefined : next)}
    />
  );
}

function Fields({
  period: { from, to },
  undated,
  params,
  directory,
  onChange,
}) {
  const wide = useWide();
  const presets = namedPeriods(useToday(), useSettings().yearStartMonth);
  const [typed, setTyped] = useState({ from, to });
  useEffect(() => setTyped({ from, to }), [from, to]);

  const isWhole = range => isDate(range.from) && isDate(range.to);
  // Dates that came in the address are refused by the screen itself.
  const isTyped = typed.from !== from || typed.to !== to;
  const fault = isTyped && isWhole(typed) && periodFault(typed);
  function changePeriod(range) {
    setTyped(range);
    if (isWhole(range) && !periodFault(range)) onChange(range);
  }

  const names = Object.keys(presets);
  const preset = !undated && (
    <Select
      label="Period"
      placeholder="Custom"
      options={names.map(name => ({ value: name, label: name }))}
      value={names.find(
        name => presets[name].from === from && presets[name].to === to,
      )}
      onChange={name => name && changePeriod(presets[name])}
    />
  );
  // A rep may have been in another team at the time, so each of the two filters clears the other.
  const team = useHasTeams() && (
    <TeamField
      value={params.teamId}
      onChange={teamId => onChange({ ...NOBODY, teamId })}
    />
  );
  const reps = (directory?.users ?? []).filter(user => user.wasRep);
  return (
    <>
      {!wide && preset}
      <Grid columns={wide ? undefined : 2} min={145}>
        {wide && preset}
        {!undated && (
          <DateField
            label="From"
            value={typed.from}
            onChange={date => changePeriod({ ...typed, from: date })}
          />
        )}
        {!undated && (
          <DateField
            label="To"
            value={typed.to}
            onChange={date => changePeriod({ ...typed, to: date })}
          />
        )}
        {team}
        <Choice
          label="Rep"
          everything="All reps"
          options={reps.map(({ id, name, email, active }) => ({
            value: id,
            label: name,
            detail: active ? email : `${email} · Inactive`,
          }))}
          value={params.repId}
          onChange={repId => onChange(repId ? { ...NOBODY, repId } : { repId })}
        />
        <Choice
          label="Territory"
          everything="All territories"
          options={(directory?.territories ?? []).map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={params.territoryId}
          onChange={territoryId => onChange({ territoryId })}
        />
      </Grid>
      {fault ? <Notice tone="danger" message={fault} /> : null}
    </>
  );
}

// A phone keeps the fields folded, so that the figures come first.
export default function Filters({ summary, ...fields }) {
  const wide = useWide();
  const [open, setOpen] = useState(wide);
  return (
    <Stack dataSet={{ print: 'hide' }}>
      {!wide && (
        <FieldButton
          hideLabel
          label="Filters"
          icon={open ? 'chevron-up' : 'tune-variant'}
          text={summary || 'Choose dates'}
          onPress={() => setOpen(!open)}
        />
      )}
      {(wide || open) && (
        <Card>
          <Fields {...fields} />
        </Card>
      )}
    </Stack>
  );
}
