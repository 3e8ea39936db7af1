import max from 'lodash/max.js';
import { useState } from 'react';
import { addMonths } from '../../../../domain/dates/dates.js';
import { previewTool } from '../../../API/TargetsAPI.js';
import Loadable from '../../../Content/Loadable';
import Screen from '../../../Content/Screen';
import useLeaveGuard from '../../../Content/useLeaveGuard';
import Button from '../../../Control/Button/Button';
import Empty from '../../../Control/Display/Empty';
import Text from '../../../Control/Display/Text';
import { Stack } from '../../../Control/Layout/Layout';
import List from '../../../Control/List/List';
import { toastFailure } from '../../../Control/Overlay/toast';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import PreviewSheet from '../Bulk/PreviewSheet';
import FigureCard from './FigureCard';
import LevelHeader from './LevelHeader';
import ShareRow from './ShareRow';
import useTopDown from './useTopDown';

const PLANNING_MONTHS = 3;

// The year that the grid showed if that is still ahead, or one about to begin. Otherwise what remains of this one.
function firstMonthOf(shown, { months, thisMonth, yearOf }) {
  const upcoming = yearOf(addMonths(thisMonth, PLANNING_MONTHS));
  return max([
    thisMonth,
    upcoming,
    months.includes(shown) ? yearOf(shown) : null,
  ]);
}

function describeLeft(faulty, show) {
  if (!faulty) return `${show(0)} left to place`;
  const { left, name } = faulty;
  if (!left) return `${name}: fix a figure`;
  return `${name}: ${show(Math.abs(left))} ${left > 0 ? 'left to place' : 'too much'}`;
}

export default function TopDownEditor({ navigation, choices, month }) {
  const format = useFormat();
  const wide = useWide();
  const plan = useTopDown(choices, firstMonthOf(month, choices));
  const { chosen, faulty, request, query } = plan;
  const [preview, setPreview] = useState(null);
  const { run, busy } = useAction(toastFailure);
  const release = useLeaveGuard(
    Boolean(chosen.total),
    'The figure that you shared has not been saved.',
  );
  const level = plan.nodes.find(({ id }) => id === chosen.levelId) ?? plan.tree;
  const show = chosen.measure === 'qty' ? format.number : format.wholeMoney;
  const onOpen = levelId => plan.choose({ levelId });

  const openPreview = () =>
    run(async (dispatch, getState, { api }) => {
      const { cells } = await previewTool(api, 'top-down', request);
      const names = new Map(plan.leaves.map(({ id, name }) => [id, name]));
      setPreview({
        cells,
        owners: {
          one: 'Territory',
          many: 'Territories',
          nameOf: id => names.get(id),
        },
      });
    });

  return (
    <Screen
      title="Top down"
      scroll={false}
      footer={
        <>
          <Stack grow aria-live="polite">
            <Text
              variant="label"
              tone={faulty ? 'danger' : 'muted'}
              align={wide ? 'right' : undefined}
            >
              {query.data && describeLeft(faulty, show)}
            </Text>
          </Stack>
          {faulty && faulty !== level && (
            <Button
              variant="secondary"
              title="Show"
              onPress={() => onOpen(faulty.id)}
            />
          )}
          <Button
            title="Preview"
            busy={busy}
            disabled={!plan.total.figure || Boolean(faulty)}
            onPress={openPreview}
          />
        </>
      }
    >
      <List
        data={level.children}
        keyOf={node => node.id}
        header={
          <>
            <FigureCard {...{ plan, choices, show }} />
            {plan.leaves.length > 0 && (
              <LevelHeader {...{ level, plan, choices, show }} />
            )}
          </>
        }
        empty={
          <Loadable {...query}>
            <Empty
              icon="bullseye-arrow"
              title="There are no territories to share among"
              message="Add them under Territories, and give each to a rep."
            />
          </Loadable>
        }
        renderItem={node => (
          <ShareRow key={node.id} {...{ node, level, plan, choices, onOpen }} />
        )}
      />
      {preview && (
        <PreviewSheet
          {...preview}
          title="Top down"
          choices={choices}
          firstGrouping="productId"
          onBack={() => setPreview(null)}
          onSaved={() => {
            release();
            navigation.popTo('Targets', {
              month: chosen.from,
              measure: chosen.measure,
            });
          }}
        />
      )}
    </Screen>
  );
}
