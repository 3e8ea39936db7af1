import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../../Control/Layout/Layout';
import { useWide } from '../../../Themes/theme';

// A main column with a narrower one beside it, or under it on a phone.
export default function Columns({ main, side }) {
  const wide = useWide();
  if (!wide || !side) {
    return (
      <>
        {main}
        {side}
      </>
    );
  }
  return (
    <Row gap="md" align="stretch">
      <Stack style={styles.main}>{main}</Stack>
      <Stack style={styles.side}>{side}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 13, minWidth: 0 },
  side: { flex: 7, minWidth: 0 },
});
