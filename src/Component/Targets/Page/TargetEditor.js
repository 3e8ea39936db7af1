import { useCallback, useMemo, useState } from 'react';
import { monthsFrom } from '../../../../domain/targets/targets.js';
import { fetchTargets } from '../../../API/TargetsAPI.js';
import Loadable from '../../../Content/Loadable';
import Screen from '../../../Content/Screen';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { toast } from '../../../Control/Overlay/toast';
import useSpreadsheet from '../../../Control/Spreadsheet/useSpreadsheet';
import { useQuery } from '../../../Hooks/useServer.js';
import useLeaveGuard from '../../../Content/useLeaveGuard';
import { makeStyles } from '../../../Themes/theme';
import BulkSheet from '../Bulk/BulkSheet';
import { TOOLS } from '../Bulk/tools';
import { activeOf, SUBJECTS } from '../choices';
import useTargetDraft from '../useTargetDraft';
import ActionsSheet from './ActionsSheet';
import ClashSheet from './ClashSheet';
import DraftBar from './DraftBar';
import DraftNotices from './DraftNotices';
import ExportSheet from './ExportSheet';
import TargetCells from './TargetCells';
import ViewBar from './ViewBar';

const KEYS =
  'Type to replace · arrows, Tab and Enter move · Shift selects · paste from a spreadsheet, names and all · Ctrl+D fills down · Ctrl+Z undoes · Ctrl+S saves · Esc, Tab leaves the grid';

const chosen = (options, id) =>
  (
    options.find(option => option.value === id) ??
    activeOf(options)[0] ??
    options[0]
  ).value;

export default function TargetEditor({ navigation, params, choices }) {
  const styles = useStyles();
  const wide = Boolean(useSpreadsheet());
  const byTerritory =
    (params.by === 'product' ? params.owner : params.by) === 'territory';
  const owner = byTerritory && choices.territories.length ? 'territory' : 'rep';
  const by = params.by === 'product' ? 'product' : owner;
  const id = chosen(choices[SUBJECTS[by].list], params[`${by}Id`]);
  const measure = params.measure === 'value' ? 'value' : 'qty';
  const month = choices.months.includes(params.month)
    ? params.month
    : choices.thisMonth;
  const year = choices.yearOf(month);
  const view = useMemo(
    () => ({ by, owner, id, months: monthsFrom(year, 12) }),
    [by, owner, id, year],
  );
  const whose = useMemo(() => ({ [`${by}Id`]: id }), [by, id]);

  const query = useQuery(fetchTargets, [
    {
      ...whose,
      by: owner,
      from: year,
      to: view.months.at(-1),
    },
  ]);
  const draft = useTargetDraft();
  const [linked, setLinked] = useState(true);
  const [search, setSearch] = useState('');
  const [typing, setTyping] = useState(false);
  const [open, setOpen] = useState(null);
  const dirty = draft.pending.length > 0;
  useLeaveGuard(
    dirty || typing,
    'The targets that you changed have not been saved.',
    () => draft.discard(() => true),
  );

  const close = () => setOpen(null);

  const onParams = useCallback(
    next => {
      if (next.owner) setSearch('');
      navigation.setParams(next);
    },
    [navigation],
  );

  const onAction = useCallback(
    name => {
      setOpen(null);
      if (name === 'history') navigation.navigate('TargetHistory', whose);
      else if (dirty && name !== 'menu')
        toast('Save or undo your changes first', { tone: 'warning' });
      else if (name === 'upload')
        navigation.navigate('Upload', { entity: 'targets' });
      else if (name === 'topDown')
        navigation.navigate('TopDown', { month: year });
      else setOpen(name);
    },
    [navigation, whose, dirty, year],
  );

  const inView = edit =>
    edit[`${by}Id`] === id &&
    edit[`${owner}Id`] &&
    (wide ? view.months.includes(edit.month) : edit.month === month);
  return (
    <Screen
      title="Targets"
      width={wide ? 'full' : 'form'}
      scroll={false}
      footer={
        <DraftBar
          {...{ draft, typing }}
          elsewhere={draft.pending.filter(edit => !inView(edit)).length}
        />
      }
    >
      <TargetCells
        {...{ choices, view, month, measure, linked, search, draft }}
        targets={query.data}
        placeholder={<Loadable {...query} />}
        onTyping={setTyping}
        header={
          <ViewBar
            {...{
              wide,
              choices,
              view,
              month,
              measure,
              linked,
              search,
              onParams,
              onAction,
            }}
            onLinked={setLinked}
            onSearch={setSearch}
          />
        }
      />
      {(wide || draft.failure || draft.pending.some(edit => edit.error)) && (
        <Stack gap="sm" style={styles.below}>
          <DraftNotices {...{ draft, choices }} />
          {wide && <Text variant="caption">{KEYS}</Text>}
        </Stack>
      )}
      {open === 'menu' && <ActionsSheet onAction={onAction} onClose={close} />}
      {open === 'export' && <ExportSheet view={view} onClose={close} />}
      {TOOLS[open] && (
        <BulkSheet
          {...{ choices, view }}
          onChanged={draft.forget}
          tool={open}
          hasTargets={query.data?.length > 0}
          onClose={close}
        />
      )}
      {draft.clashes && <ClashSheet {...{ draft, choices }} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  below: { paddingBottom: space.sm },
}));
