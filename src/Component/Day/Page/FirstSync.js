import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Screen from '../../../Content/Screen';
import Card from '../../../Control/Display/Card';
import Empty from '../../../Control/Display/Empty';

// Before the first sync the phone has no plans, days or calls, so an empty state would mislead.
export const useHasSynced = () =>
  useSelector(state => Boolean(state.sync.lastSyncAt));

export default function FirstSync() {
  const navigation = useNavigation();
  const stuck = useSelector(
    ({ sync }) => !sync.running && Boolean(sync.error || !sync.online),
  );
  return (
    <Card flush>
      {stuck ? (
        <Empty
          icon="cloud-download-outline"
          title="Your territory has not arrived yet"
          message="Your outlets, plan and reports come with the first sync, which needs a connection."
          action={{
            label: 'Open Sync',
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      ) : (
        <Empty
          icon="cloud-sync-outline"
          title="Fetching your territory"
          message="Your outlets, plan and reports are on their way."
        />
      )}
    </Card>
  );
}

export const afterFirstSync = (title, Synced) =>
  function AfterFirstSync(props) {
    return useHasSynced() ? (
      <Synced {...props} />
    ) : (
      <Screen title={title}>
        <FirstSync />
      </Screen>
    );
  };
