import { View } from 'react-native';
import Text from '../Control/Display/Text';
import { makeStyles } from '../Themes/theme';

const initialsOf = name =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

export default function Avatar({ name = '', size = 44 }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Text
        variant={size > 44 ? 'title' : 'strong'}
        tone="brand"
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.disc,
  },
}));
