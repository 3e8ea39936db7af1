import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../../Themes/theme';

export default function Spinner({ label = 'Loading', small }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={!small && styles.block}>
      <ActivityIndicator
        aria-label={label}
        color={colors.accent}
        size={small ? 'small' : 'large'}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  block: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
}));
