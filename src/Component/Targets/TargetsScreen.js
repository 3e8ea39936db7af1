import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Display/Empty';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { activeOf, choicesOf } from './choices';
import TargetEditor from './Page/TargetEditor';

const NEEDS = [
  { list: 'products', route: 'Products', label: 'Add products' },
  { list: 'reps', route: 'Users', label: 'Add reps' },
];

export default function TargetsScreen({ navigation, route }) {
  const directory = useDirectory();
  const choices = directory.data && choicesOf(directory.data);
  const missing =
    choices && NEEDS.find(({ list }) => !activeOf(choices[list]).length);
  if (choices && !missing) {
    return (
      <TargetEditor {...{ navigation, choices }} params={route.params ?? {}} />
    );
  }
  return (
    <Screen title="Targets">
      <Loadable {...directory}>
        {() => (
          <Empty
            icon="bullseye-arrow"
            title={`There are no ${missing.list} yet`}
            message="A target is set for a rep, a product and a month."
            action={{
              label: missing.label,
              onPress: () => navigation.navigate(missing.route),
            }}
          />
        )}
      </Loadable>
    </Screen>
  );
}
