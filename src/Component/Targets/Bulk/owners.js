import map from 'lodash/map.js';
import xor from 'lodash/xor.js';
import {
  COMPANY,
  hierarchyOf,
  nodesOf,
} from '../../../../domain/targets/topDown.js';
import { fetchTopDownBases } from '../../../API/TargetsAPI.js';
import PickerField from '../../../Control/Form/PickerField';
import { Row } from '../../../Control/Layout/Layout';
import { useQuery } from '../../../Hooks/useServer.js';
import { activeOf } from '../choices';

// A team is a quick way to tick its reps or territories, any of which can then be left out.
function WithTeams({ teams, options, label, value, onChange, error }) {
  const team = teams.findLast(({ ids }) => !xor(ids, value).length);
  return (
    <Row align="flex-start">
      <PickerField
        grow
        label="Team"
        placeholder="Optional"
        options={teams}
        value={team?.value}
        onChange={id => onChange(teams.find(option => option.value === id).ids)}
      />
      <PickerField
        grow
        multiple
        label={value.length > 1 ? `${label} (${value.length})` : label}
        {...{ options, value, onChange, error }}
      />
    </Row>
  );
}

function RepsField({ choices, ...field }) {
  return (
    <WithTeams
      {...field}
      teams={choices.teams}
      options={activeOf(choices.reps)}
    />
  );
}

// Only the server knows a vacant territory's team.
function TerritoriesField({ choices, ...field }) {
  const { thisMonth, territories, userById } = choices;
  const { data } = useQuery(fetchTopDownBases, [
    { from: thisMonth, to: thisMonth },
  ]);
  const managers = Object.values(userById).filter(
    ({ role }) => role === 'manager',
  );
  const [, ...nodes] = nodesOf(
    hierarchyOf(
      COMPANY,
      managers,
      data?.owners.filter(({ by }) => by === 'territory') ?? [],
    ),
  );
  const teams = [
    {
      value: COMPANY.id,
      label: 'All territories',
      ids: map(territories, 'value'),
    },
    ...nodes
      .filter(node => node.children)
      .map(({ id, name, owners }) => ({
        value: id,
        label: `${name}’s team`,
        ids: map(owners, 'id'),
      })),
  ];
  return <WithTeams {...field} teams={teams} options={territories} />;
}

// The tools work on reps or on territories, as the grid does.
export const OWNERS = {
  rep: {
    one: 'Rep',
    many: 'Reps',
    list: 'reps',
    ids: 'repIds',
    source: 'sourceRepId',
    Field: RepsField,
  },
  territory: {
    one: 'Territory',
    many: 'Territories',
    list: 'territories',
    ids: 'territoryIds',
    source: 'sourceTerritoryId',
    Field: TerritoriesField,
  },
};
