import Button from '../../../Control/Button/Button';
import Empty from '../../../Control/Display/Empty';
import { Row, Stack } from '../../../Control/Layout/Layout';
import { ALL, NO_FILTERS } from '../useView';
import { TABS, TYPE_ICONS } from '../words';

export default function NothingFound({ view, isBare, onAdd, canWiden }) {
  const { one, type } = TABS[view.tab];
  const typed = view.q.trim();
  const isFiltered =
    !view.showsAreas && Object.values(view.filters).some(Boolean);
  const addAction = (label, name) =>
    onAdd && { label, icon: 'plus', onPress: () => onAdd(name) };

  if (!typed && !isFiltered) {
    const first = isBare ? 'doctor, chemist or stockist' : one;
    return (
      <Empty
        icon={TYPE_ICONS[type]}
        title={onAdd ? `Add your first ${first}` : `No ${first} yet`}
        message="Reps add them as they go, or an admin uploads the list."
        action={addAction(`Add ${isBare ? 'outlet' : one}`)}
      />
    );
  }

  const wider = [
    isFiltered && ['Clear filters', () => view.change(NO_FILTERS)],
    typed &&
      view.tab !== 'route' &&
      !view.namesOnly && [
        'Search all types',
        () => view.change({ tab: 'route' }),
      ],
    typed &&
      canWiden &&
      view.territory && [
        'Search all territories',
        () => view.chooseTerritory(ALL),
      ],
  ].filter(Boolean);
  return (
    <Stack gap={0}>
      <Empty
        icon="magnify"
        title="No match"
        message={
          typed
            ? `No ${one} matches “${typed}”${isFiltered ? ' with these filters' : ''}.`
            : `No ${one} fits these filters.`
        }
        action={typed && addAction(`Add “${typed}”`, typed)}
      />
      <Row wrap justify="center">
        {wider.map(([title, onPress]) => (
          <Button key={title} variant="text" title={title} onPress={onPress} />
        ))}
      </Row>
    </Stack>
  );
}
