import { fetchListChanges, undoListChange } from '../../API/ListUpkeepAPI.js';
import Loadable from '../../Content/Loadable';
import Pager from '../../Content/Pager';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import ChipGroup from '../../Control/Button/ChipGroup';
import Empty from '../../Control/Display/Empty';
import PickerField from '../../Control/Form/PickerField';
import ListRow from '../../Control/List/ListRow';
import { confirm } from '../../Control/Overlay/questions';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { attempt } from './retire';
import { ALL } from './useView';
import { joined, kindOf, optionsOf, TYPE_ICONS } from './words';

const FILTERS = optionsOf({
  addition: 'Added',
  visits: 'Reclassed',
  retirement: 'Retired',
});

const step = (label, before, after) =>
  before !== after && `${label} ${before ?? 'none'} → ${after ?? 'none'}`;

const KINDS = {
  addition: {
    tone: 'success',
    labels: () => ['Added'],
    undoing: 'It will be retired. Calls already made on it are kept.',
  },
  visits: {
    tone: 'info',
    labels: change =>
      [
        step('Class', change.oldClass, change.newClass),
        step('Visits a month', change.oldVisits, change.newVisits),
      ].filter(Boolean),
    undoing: 'The earlier class and visits will count from today.',
  },
  retirement: {
    tone: 'warning',
    labels: () => ['Retired'],
    undoing: 'It will be back on the list from today.',
  },
};

function Change({ change, onOpen }) {
  const format = useFormat();
  const undo = useMutation(undoListChange, { awaitRefetch: true });
  const { name, repName, stands } = change;
  const { tone, labels, undoing } = KINDS[change.kind];

  async function askToUndo() {
    const agreed = await confirm({
      title: `Undo this change to ${name}?`,
      message: `${undoing} ${repName} sees it at the next sync.`,
      confirmLabel: 'Undo',
    });
    if (agreed) await attempt(undo, change, 'Change undone');
  }

  return (
    <ListRow
      icon={TYPE_ICONS[change.type]}
      title={name}
      detail={joined([
        kindOf(change),
        change.areaName,
        `${repName}, ${format.shortDate(change.date)}`,
        change.reason && `“${change.reason}”`,
      ])}
      pills={[
        ...labels(change).map(label => ({
          label,
          tone: stands ? tone : 'neutral',
        })),
        !stands && { label: 'No longer applies' },
      ]}
      trailing={
        stands && (
          <Button
            variant="text"
            title="Undo"
            label={`Undo: ${name}, ${labels(change).join(', ')}`}
            onPress={askToUndo}
          />
        )
      }
      onPress={onOpen}
    />
  );
}

export default function ListChangesScreen({ navigation, route }) {
  const { kind, repId } = route.params ?? {};
  const page = Number(route.params?.page) || 0;
  const changes = useQuery(fetchListChanges, [{ kind, repId, page }]);
  const { users = [] } = useDirectory().data ?? {};
  const filter = params => navigation.setParams({ ...params, page: undefined });

  return (
    <Screen
      title="List changes"
      subtitle="This month and the three before"
      width="form"
    >
      <PickerField
        hideLabel
        label="Rep"
        options={[
          { value: ALL, label: 'All reps' },
          ...users
            .filter(user => user.role === 'rep')
            .map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={repId ?? ALL}
        onChange={id => filter({ repId: id === ALL ? undefined : id })}
      />
      <ChipGroup
        clearable
        hideLabel
        label="Show only"
        options={FILTERS}
        value={kind}
        onChange={next => filter({ kind: next ?? undefined })}
      />
      <Loadable {...changes}>
        {({ rows, count, pageSize }) => (
          <>
            {count === 0 && (
              <Empty
                icon="playlist-edit"
                title="No changes"
                message="Outlets that reps add, reclass or retire are listed here."
              />
            )}
            {rows.map(change => (
              <Change
                key={`${change.outletId} ${change.kind} ${change.date}`}
                change={change}
                onOpen={() =>
                  navigation.navigate('Outlet', { outletId: change.outletId })
                }
              />
            ))}
            <Pager
              {...{ page, pageSize, count }}
              onPage={next => navigation.setParams({ page: String(next) })}
            />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
