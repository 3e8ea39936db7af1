// The primitives of the commonest widgets. The web twin replaces them with lighter ones.
import { Pressable } from 'react-native';
import { makeStyles } from '../../Themes/theme';

export { Text as BareText, View as Box } from 'react-native';

export function BarePressable({ style, ...rest }) {
  const styles = useStyles();
  return (
    <Pressable
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pressed: { boxShadow: `inset 0 0 0 400px ${colors.pressed}` },
}));
