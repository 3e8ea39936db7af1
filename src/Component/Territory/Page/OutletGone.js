import { useNavigation } from '@react-navigation/native';
import Screen from '../../../Content/Screen';
import Empty from '../../../Control/Display/Empty';

export default function OutletGone() {
  const navigation = useNavigation();
  return (
    <Screen title="Outlet">
      <Empty
        icon="map-marker-off-outline"
        title="This outlet is not in your territory"
        message="An admin may have moved it. Your calls on it are kept."
        action={{
          label: 'Open Territory',
          onPress: () => navigation.popTo('Territory'),
        }}
      />
    </Screen>
  );
}
