import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../../Themes/theme';
import Icon from '../Display/Icon';
import IconButton from '../Button/IconButton';

export default function Search({
  value,
  onChange,
  label = 'Search',
  placeholder = label,
  style,
  ...input
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const ink = focused ? 'onBrand' : 'muted';
  return (
    <View
      dataSet={{ frame: true }}
      style={[styles.pill, focused && styles.focused, style]}
    >
      <Icon name="magnify" size={20} tone={ink} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={focused ? colors.onBrandMuted : colors.muted}
        cursorColor={colors.onBrand}
        selectionColor={colors.badge}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, focused && styles.inputFocused]}
        {...input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone={ink}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, touch }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: touch / 2 + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { backgroundColor: colors.brand, borderColor: colors.brand },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    paddingHorizontal: space.sm,
    fontSize: 16,
    color: colors.text,
  },
  inputFocused: { color: colors.onBrand },
}));
