import { useState } from 'react';
import * as UnlockAPI from '../../API/UnlockAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Section from '../../Content/Section';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import { Grid } from '../../Control/Layout/Layout';
import PickerField from '../../Control/Form/PickerField';
import Pill from '../../Control/Display/Pill';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import RequestCard from './Items/RequestCard';
import UnlockSheet from './Page/UnlockSheet';
import { useRepOptions } from './useRepOptions';

const PAGE_SIZE = 25;
const EVERYONE = { value: '', label: 'All reps' };
const DECISIONS = {
  unlocked: { label: 'Unlocked', tone: 'success' },
  locked: { label: 'Locked again', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'danger' },
};

const logColumns = format =>
  [
    { key: 'repName', label: 'Rep' },
    { key: 'date', label: 'Day', format: format.date },
    {
      key: 'decision',
      label: 'Decision',
      render: row => <Pill {...DECISIONS[row.decision]} />,
    },
    {
      key: 'reason',
      label: 'Reason',
      width: 280,
      long: true,
      format: (reason, { comment }) =>
        comment ? `${reason} (answer: ${comment})` : reason,
    },
    { key: 'adminName', label: 'By' },
    { key: 'at', label: 'When', format: format.instant },
  ].map(column => ({ ...column, sortable: false }));

export default function UnlocksScreen({ navigation, route }) {
  const format = useFormat();
  const reps = useRepOptions();
  const repId = route.params?.repId;
  const [page, setPage] = useState(0);
  const [unlocking, setUnlocking] = useState(false);
  const requests = useQuery(UnlockAPI.fetchRequests);
  const log = useQuery(UnlockAPI.fetchLog, [
    {
      repId,
      limit: PAGE_SIZE,
      offset: page * PAGE_SIZE,
    },
  ]);
  const filter = id => {
    setPage(0);
    navigation.setParams({ repId: id || undefined });
  };

  return (
    <Screen
      title="DCR unlock"
      floating={{
        label: 'Unlock days',
        icon: 'lock-open-variant-outline',
        onPress: () => setUnlocking(true),
      }}
    >
      <Section title="Requests" detail={requests.data?.length}>
        <Loadable {...requests}>
          {waiting =>
            waiting.length ? (
              <Grid min={340}>
                {waiting.map(request => (
                  <RequestCard key={request.id} request={request} />
                ))}
              </Grid>
            ) : (
              <Card flush>
                <Empty
                  icon="lock-check-outline"
                  title="No requests are waiting"
                  message="To open a rep’s day without a request, choose Unlock days."
                />
              </Card>
            )
          }
        </Loadable>
      </Section>
      <Section title="Log" detail={log.data?.count}>
        <Grid min={280}>
          <PickerField
            hideLabel
            label="Log of"
            options={[EVERYONE, ...reps]}
            value={repId ?? ''}
            onChange={filter}
          />
        </Grid>
        <Loadable {...log}>
          {({ rows, count }) => (
            <DataTable
              label="Unlock log"
              columns={logColumns(format)}
              {...{ rows, count, page }}
              pageSize={PAGE_SIZE}
              onPage={setPage}
              keyOf={row => row.id}
              onRowPress={row =>
                navigation.navigate('RepDay', {
                  repId: row.repId,
                  date: row.date,
                })
              }
              empty={<Empty icon="history" title="No day has been unlocked" />}
            />
          )}
        </Loadable>
      </Section>
      {unlocking && (
        <UnlockSheet initial={{ repId }} onClose={() => setUnlocking(false)} />
      )}
    </Screen>
  );
}
