import { useState } from 'react';
import * as UnsentWorkAPI from '../../API/UnsentWorkAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Display/Empty';
import { Stack } from '../../Control/Layout/Layout';
import ListRow from '../../Control/List/ListRow';
import Text from '../../Control/Display/Text';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import WorkSheet from './Page/WorkSheet';
import { STATES } from './states';

const PURPOSE =
  'When a rep is deactivated or given another role, their phone hands over the work that it had not sent. It counts, and is paid, only once you accept it.';

export default function UnsentWorkScreen() {
  const format = useFormat();
  const query = useQuery(UnsentWorkAPI.fetchAll);
  const [opened, setOpened] = useState(null);

  return (
    <Screen title="Unsent work" width="form">
      <Loadable {...query}>
        {list =>
          list.length ? (
            <Stack gap="sm">
              <Text variant="detail">{PURPOSE}</Text>
              {list.map(work => (
                <ListRow
                  key={work.id}
                  icon="cellphone-arrow-down"
                  tone={STATES[work.state].tone}
                  title={work.repName}
                  detail={`${format.count(work.recordCount, 'record')} · arrived: ${format.instant(work.receivedAt)}`}
                  pills={[STATES[work.state]]}
                  onPress={() => setOpened(work)}
                />
              ))}
            </Stack>
          ) : (
            <Empty
              icon="cellphone-check"
              title="No phone has handed work over"
              message={PURPOSE}
            />
          )
        }
      </Loadable>
      {opened && <WorkSheet item={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
