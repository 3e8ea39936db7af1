import { ScrollView } from 'react-native';
import useOwnSwipe from '../Tabs/useOwnSwipe';

// A strip or table that scrolls sideways.
export default function SideScroller(props) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      {...useOwnSwipe()}
      {...props}
    />
  );
}
