import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { sumMoney } from '../../../../domain/values/money.js';
import Facts from '../../../Content/Facts';
import Section from '../../../Content/Section';
import { Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { useDirectory } from '../../../Hooks/useDirectory.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { KINDS } from '../../Sync/kinds';
import { STATES } from '../states';

const UNREADABLE = {
  icon: 'file-question-outline',
  title: 'A record that cannot be read',
};

const isRefused = ({ status }) => ['error', 'conflict'].includes(status);
const isOfDay = ({ entity, data, deleted }) =>
  ['calls', 'dcrs'].includes(entity) && data && !deleted;

function Records({ title, records }) {
  const format = useFormat();
  const products = keyBy(useDirectory().data?.products, 'id');
  if (!records.length) return null;
  return (
    <Section title={title} detail={records.length}>
      <Stack gap={0}>
        {records.map((record, index) => {
          const { entity, data, deleted, message } = record;
          const name = data?.name ?? 'an unknown outlet';
          const kind = data
            ? KINDS[entity](
                { ...data, name, outletName: name },
                format,
                products,
              )
            : UNREADABLE;
          return (
            <ListRow
              dense
              key={index}
              icon={kind.icon}
              tone={isRefused(record) ? 'danger' : undefined}
              title={kind.title}
              detail={[kind.detail, data?.note].filter(Boolean).join(' · ')}
              pills={[deleted && { label: 'Deleted' }]}
            >
              {message ? <Text tone="danger">{message}</Text> : null}
            </ListRow>
          );
        })}
      </Stack>
    </Section>
  );
}

function Day({ date, records, pay, leftAt }) {
  const format = useFormat();
  const [calls, [day]] = partition(records, { entity: 'calls' });
  const visits = sortBy(
    calls.map(call => call.data),
    'time',
  );
  const late = visits.filter(({ time }) => time > leftAt).length;
  const close =
    day?.data.state === 'closed'
      ? `closed with ${format.number(day.data.km ?? 0)} km`
      : 'not closed';
  return (
    <ListRow
      plain
      title={format.longDay(date)}
      detail={`${format.count(calls.length, 'call')} · ${close}`}
      value={pay && format.money(pay.amount)}
      pills={[
        late > 0 && {
          tone: 'warning',
          label: `${format.count(late, 'call')} after leaving`,
        },
      ]}
    >
      {visits.length > 0 && (
        <Text variant="detail">
          {visits.map(visit => visit.name).join(', ')}
        </Text>
      )}
    </ListRow>
  );
}

function Decision({ work }) {
  const format = useFormat();
  const { state, decidedByName, decidedAt, comment } = work;
  const decided = `By ${decidedByName}, ${format.instant(decidedAt)}`;
  return (
    <Notice
      tone={STATES[state].tone}
      title={STATES[state].label}
      message={
        state === 'returned'
          ? 'They signed in on that phone again, and it sends this work itself.'
          : [decided, comment].filter(Boolean).join('. ')
      }
    />
  );
}

export default function WorkView({ work }) {
  const format = useFormat();
  const { state, leftAt, pay, canAccept } = work;
  const [leftOut, sent] = partition(work.records, { status: 'leftOut' });
  const [refused, taken] = partition(sent, isRefused);
  const [ofDays, others] = partition(taken, isOfDay);
  const days = sortBy(Object.entries(groupBy(ofDays, 'data.date')), 0);
  const payOn = keyBy(pay, 'date');
  const isAccepted = state === 'accepted';

  return (
    <>
      {state !== 'waiting' && <Decision work={work} />}
      <Facts
        rows={[
          leftAt && {
            label: 'Stopped being a rep',
            value: format.instant(leftAt),
          },
          leftOut.length > 0 && {
            label: 'Left out',
            value: format.count(leftOut.length, 'record'),
          },
          (isAccepted || canAccept) && {
            label: isAccepted
              ? 'Added to their expenses'
              : 'Adds to their expenses',
            value: format.money(sumMoney(pay.map(line => line.amount))),
            bold: true,
          },
        ]}
      />
      <Records
        title={isAccepted ? 'Refused' : 'Will be refused'}
        records={refused}
      />
      {days.length > 0 && (
        <Section title="Days" detail={days.length}>
          <Stack gap={0}>
            {days.map(([date, records]) => (
              <Day
                key={date}
                {...{ date, records, leftAt }}
                pay={payOn[date]}
              />
            ))}
          </Stack>
        </Section>
      )}
      <Records title="Other records" records={others} />
    </>
  );
}
