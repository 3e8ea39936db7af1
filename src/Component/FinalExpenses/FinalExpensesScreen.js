import { useState } from 'react';
import * as FinalExpensesAPI from '../../API/FinalExpensesAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Display/Empty';
import Text from '../../Control/Display/Text';
import { Stack } from '../../Control/Layout/Layout';
import ListRow from '../../Control/List/ListRow';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import MonthSheet from './Page/MonthSheet';

const PURPOSE =
  'A rep who has left, or has another role, cannot submit their last months. Submit them here, and they go to Approvals like any other statement.';

export default function FinalExpensesScreen({ navigation }) {
  const format = useFormat();
  const query = useQuery(FinalExpensesAPI.fetchAll);
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);

  function openUnsentWork() {
    close();
    navigation.navigate('UnsentWork');
  }

  return (
    <Screen title="Final expenses" width="form">
      <Loadable {...query}>
        {months =>
          months.length ? (
            <Stack gap="sm">
              <Text variant="detail">{PURPOSE}</Text>
              {months.map(item => (
                <ListRow
                  key={item.repId + item.month}
                  icon="receipt-text-outline"
                  title={item.repName}
                  detail={format.month(item.month)}
                  value={format.money(item.total)}
                  pills={[
                    item.state === 'rejected' && {
                      label: 'Rejected',
                      tone: 'danger',
                    },
                    item.hasUnsentWork && {
                      label: 'Unsent work waits',
                      tone: 'warning',
                    },
                  ]}
                  onPress={() => setOpened(item)}
                />
              ))}
            </Stack>
          ) : (
            <Empty
              icon="check-all"
              tone="success"
              title="Nothing is left to submit"
              message={PURPOSE}
            />
          )
        }
      </Loadable>
      {opened && (
        <MonthSheet
          item={opened}
          onUnsentWork={openUnsentWork}
          onClose={close}
        />
      )}
    </Screen>
  );
}
