import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { choicesOf } from './choices';
import TopDownEditor from './TopDown/TopDownEditor';

export default function TopDownScreen({ navigation, route }) {
  const directory = useDirectory();
  return directory.data ? (
    <TopDownEditor
      navigation={navigation}
      choices={choicesOf(directory.data)}
      month={route.params?.month}
    />
  ) : (
    <Screen title="Top down">
      <Loadable {...directory} />
    </Screen>
  );
}
