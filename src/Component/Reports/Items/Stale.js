import { StyleSheet } from 'react-native';
import { Stack } from '../../../Control/Layout/Layout';

// The last answer stays, dimmed, while the next one loads.
export default function Stale({ when, ...stack }) {
  return <Stack aria-busy={when} style={when && styles.stale} {...stack} />;
}

const styles = StyleSheet.create({ stale: { opacity: 0.5 } });
