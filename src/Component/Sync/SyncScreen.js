import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Facts from '../../Content/Facts';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import List from '../../Control/List/List';
import Notice from '../../Control/Display/Notice';
import { syncNow } from '../../Controller/SyncController.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { selectErrorCount, selectOutbox } from '../../Redux/selectors.js';
import UnsentRecord from './Items/UnsentRecord';
import { KINDS } from './kinds';

export default function SyncScreen() {
  const { running, error, lastSyncAt } = useSelector(state => state.sync);
  const outbox = useSelector(selectOutbox);
  const refused = useSelector(selectErrorCount);
  const dispatch = useDispatch();
  const format = useFormat();
  const entries = useMemo(
    () =>
      sortBy(
        outbox,
        ({ status }) => status === 'pending',
        ({ entity }) => Object.keys(KINDS).indexOf(entity),
        ({ data }) => data.time ?? data.date,
      ),
    [outbox],
  );

  const summary = (
    <Card>
      <Facts
        rows={[
          {
            label: 'Last sync',
            value: lastSyncAt ? format.instant(lastSyncAt) : 'Never',
          },
          {
            label: 'Waiting to be sent',
            value: format.number(outbox.length - refused),
          },
          refused > 0 && {
            label: 'Need your attention',
            value: format.number(refused),
            tone: 'danger',
          },
        ]}
      />
      {error ? (
        <Notice
          tone="danger"
          title="The last sync did not finish"
          message={`${error} Your work is safe on this device.`}
        />
      ) : null}
      <Button
        title="Sync now"
        icon="sync"
        busy={running}
        onPress={() => dispatch(syncNow())}
      />
    </Card>
  );

  return (
    <Screen title="Sync" width="form" scroll={false}>
      <List
        header={summary}
        data={entries}
        keyOf={({ entity, id }) => entity + id}
        renderItem={entry => <UnsentRecord entry={entry} />}
        empty={
          <Empty
            icon="cloud-check-outline"
            tone="success"
            title="Nothing is waiting"
            message="All your work has reached the server."
          />
        }
      />
    </Screen>
  );
}
