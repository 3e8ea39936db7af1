import PickerField from '../../../Control/Form/PickerField';
import { useDirectory } from '../../../Hooks/useDirectory.js';
import { NO_TEAM, teamName, useOwnTeam } from '../teams';

const ALL = 'all';

// A manager, past or present, with everyone beneath them. All that the user leads is `undefined`.
export default function TeamField({ value, onChange, ...field }) {
  const directory = useDirectory().data;
  const own = useOwnTeam();
  const users = directory?.users ?? [];
  const teams = users
    .filter(({ id, wasManager }) => id !== own && (wasManager || id === value))
    .map(({ id, active, managerId }) => {
      const above = users.find(user => user.id === managerId);
      return {
        value: id,
        label: teamName(id, directory),
        detail: active ? above && `Under ${above.name}` : 'Inactive',
      };
    });
  return (
    <PickerField
      {...field}
      label="Team"
      placeholder="Another team"
      value={!value || value === own ? ALL : value}
      options={[
        { value: ALL, label: own ? 'My team' : 'All teams' },
        ...teams,
        ...(value === NO_TEAM ? [{ value, label: teamName(value) }] : []),
      ]}
      onChange={next => onChange(next === ALL ? undefined : next)}
    />
  );
}
