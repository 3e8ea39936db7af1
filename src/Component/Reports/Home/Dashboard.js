import isEqual from 'lodash/isEqual.js';
import Loadable from '../../../Content/Loadable';
import ChipGroup from '../../../Control/Button/ChipGroup';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import Columns from '../Items/Columns';
import Skeleton from '../Items/Skeleton';
import Stale from '../Items/Stale';
import TeamField from '../Page/TeamField';
import { useHasTeams } from '../teams';
import { periodName } from '../words';
import Attention from './Attention';
import Figures, { FiguresSkeleton } from './Figures';
import Ranking from './Ranking';
import Reporting from './Reporting';
import Trends from './Trends';

// Each with the span that it is compared over.
export const PERIODS = {
  'This month': 'month',
  'Last month': 'month',
  'This quarter': 'quarter',
  'This year': 'year',
};

const MOVING = { from: undefined, to: undefined };

// `now` is today's state, once it has come, and `period` the request for the chosen period's figures.
export default function Dashboard({
  now,
  period,
  chosen,
  dates,
  presets,
  teamId,
  onChange,
}) {
  const format = useFormat();
  const wide = useWide();
  const data = period.data ?? period.previous;
  const stale = Boolean(data && period.loading);
  const team = useHasTeams() && (
    <TeamField
      hideLabel
      value={teamId}
      onChange={next => onChange({ teamId: next })}
    />
  );
  // The address keeps a period's dates, so one opened later may match no name. This month moves with today.
  const isNamed = isEqual(dates, presets[chosen]);
  const shown = isNamed ? chosen : periodName(dates, format);
  const names = [...(isNamed ? [] : [shown]), ...Object.keys(PERIODS)];
  const choose = name =>
    PERIODS[name] &&
    onChange({
      teamId,
      period: name,
      ...(name === 'This month' ? MOVING : presets[name]),
    });
  const periods = (
    <ChipGroup
      scroll
      hideLabel
      label="Period"
      options={names.map(name => ({ value: name, label: name }))}
      value={shown}
      onChange={choose}
    />
  );
  const figures = (
    <>
      {wide ? <Columns main={periods} side={team} /> : periods}
      <Stale when={stale}>
        {period.error ? (
          <Loadable {...period} />
        ) : data ? (
          <Figures {...data} />
        ) : (
          <FiguresSkeleton />
        )}
      </Stale>
    </>
  );
  const reporting = now ? (
    <Reporting days={now.days} />
  ) : (
    <Skeleton height={338} />
  );
  const attention = now ? (
    <Attention {...now.attention} teamId={teamId} />
  ) : (
    <Skeleton height={260} />
  );
  const details = !period.error && (
    <Stale grow={wide} when={stale}>
      {data ? <Trends {...data} /> : <Skeleton height={354} />}
      {data ? <Ranking {...data} /> : <Skeleton height={244} />}
    </Stale>
  );
  return wide ? (
    <>
      {figures}
      <Columns
        main={details}
        side={
          <>
            {reporting}
            {attention}
          </>
        }
      />
    </>
  ) : (
    <>
      {team}
      {reporting}
      {figures}
      {attention}
      {details}
    </>
  );
}
