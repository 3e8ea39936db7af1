import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../Control/Display/Card';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Tabs from '../../../Control/Tabs/Tabs';
import { useWide } from '../../../Themes/theme';

// The day's summary over its lists, or beside them on a desktop. `lists` is [{value, label, count, content}],
// and the open one is kept in the address.
export default function DayLayout({ lists = [], firstList, children }) {
  const navigation = useNavigation();
  const asked = useRoute().params?.tab;
  const wide = useWide();
  const find = value => lists.find(list => list.value === value);
  const open = find(asked) ?? find(firstList);
  const Frame = wide ? Row : Stack;
  return (
    <Frame gap={wide ? 'xl' : 'md'} align={wide ? 'flex-start' : 'stretch'}>
      <Stack gap="md" style={wide && styles.side}>
        {children}
      </Stack>
      {open && (
        <Stack gap="sm" grow={wide}>
          <Card flush style={styles.tabs}>
            <Tabs
              label="The day’s lists"
              options={lists}
              value={open.value}
              onChange={tab => navigation.setParams({ tab })}
            />
          </Card>
          {open.content}
        </Stack>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  side: { width: 400 },
  tabs: { overflow: 'hidden' },
});
