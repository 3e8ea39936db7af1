import { useMemo, useState } from 'react';
import { createSearch } from '../../../domain/values/search.js';
import { makeStyles, useWide } from '../../Themes/theme';
import Button from '../Button/Button';
import Empty from '../Display/Empty';
import Icon from '../Display/Icon';
import { Stack } from '../Layout/Layout';
import List from '../List/List';
import Search from './Search';
import Sheet from '../Overlay/Sheet';
import Text from '../Display/Text';
import toggled from './toggled';
import Touch from '../Button/Touch';

function Option({ option, multiple, checked, onPress }) {
  const styles = useStyles();
  const [on, off] = multiple
    ? ['checkbox-marked', 'checkbox-blank-outline']
    : ['radiobox-marked', 'radiobox-blank'];
  return (
    <Touch
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.option}
    >
      <Icon name={checked ? on : off} tone={checked ? 'accent' : 'muted'} />
      <Stack grow gap={0}>
        <Text variant="strong">{option.label}</Text>
        {option.detail ? <Text variant="detail">{option.detail}</Text> : null}
      </Stack>
    </Touch>
  );
}

function Choices({ options, value, multiple, onChoose }) {
  const wide = useWide();
  const [query, setQuery] = useState('');
  const find = useMemo(
    () => createSearch(options, option => [option.label, option.detail]),
    [options],
  );
  const chosen = multiple ? value : [value];
  const found = find(query);
  return (
    <>
      <Search
        value={query}
        onChange={setQuery}
        blurOnSubmit={!wide}
        onSubmitEditing={() => found.length === 1 && onChoose(found[0].value)}
      />
      <List
        gap={0}
        data={found}
        keyOf={option => option.value}
        empty={
          <Empty
            icon="magnify"
            title={query ? 'No match' : 'Nothing to choose from'}
            message={query && 'Try fewer letters.'}
          />
        }
        renderItem={option => (
          <Option
            option={option}
            multiple={multiple}
            checked={chosen.includes(option.value)}
            onPress={() => onChoose(option.value)}
          />
        )}
      />
    </>
  );
}

export default function PickerSheet({
  visible,
  title,
  options,
  value,
  onChange,
  onClose,
  multiple,
}) {
  const current = multiple ? (value ?? []) : value;
  const choose = next => {
    if (multiple) {
      onChange(toggled(current, next));
    } else {
      onClose();
      onChange(next);
    }
  };
  return (
    <Sheet
      {...{ visible, title, onClose }}
      scroll={false}
      subtitle={multiple && `${current.length} chosen`}
      footer={multiple && <Button grow title="Done" onPress={onClose} />}
    >
      <Choices
        options={options}
        value={current}
        multiple={multiple}
        onChoose={choose}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.field,
  },
}));
