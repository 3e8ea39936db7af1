import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { percent } from '../../../../domain/values/money.js';
import Button from '../../../Control/Button/Button';
import IconButton from '../../../Control/Button/IconButton';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import TextField from '../../../Control/Form/TextField';
import { Row } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import { useFormat } from '../../../Hooks/useFormat.js';

function whoIn(node, { userById }, format) {
  if (node.children)
    return format.count(node.owners.length, 'territory', 'territories');
  if (node.by === 'rep') return 'Shares a territory';
  return userById[node.repId]?.name ?? 'Vacant';
}

// A manager's or a territory's part of `level`.
export default function ShareRow({ node, level, plan, choices, onOpen }) {
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const entry = plan.entries[node.id];
  const isFixed = Boolean(entry?.text.trim());
  const weight = {
    sales: `sold ${format.wholeMoney(node.weight)}`,
    potential: `${format.count(node.weight, 'visit')} due a month`,
  }[plan.basis];
  return (
    <ListRow
      title={node.name}
      detail={[
        level.figure && format.percent(percent(node.figure, level.figure)),
        whoIn(node, choices, format),
        weight,
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <>
          <TextField
            hideLabel
            selectTextOnFocus
            label={`Figure for ${node.name}`}
            keypad="number"
            textAlign="right"
            aria-invalid={Boolean(entry?.error)}
            value={
              entry && (typing || entry.error)
                ? entry.text
                : format.number(node.figure)
            }
            // A digit added to a figure as it is shown would leave its commas in the wrong places.
            onChange={text => {
              plan.fix(node.id, typing ? text : text.replace(/,/g, ''));
              setTyping(true);
            }}
            onBlur={() => setTyping(false)}
            style={styles.field}
          />
          {level.children.some(({ children }) => children) && (
            <IconButton
              icon="chevron-right"
              label={`Open ${node.name}`}
              disabled={!node.children}
              onPress={() => onOpen(node.id)}
            />
          )}
        </>
      }
    >
      {isFixed && (
        <Row gap="xs">
          <Pill label="Fixed" tone="brand" />
          <Button
            variant="text"
            title="Reset"
            label={`Reset ${node.name}`}
            onPress={() => plan.release(node.id)}
          />
        </Row>
      )}
      {entry?.error ? (
        <Text role="alert" variant="label" tone="danger">
          {entry.error}
        </Text>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  field: { width: 140 },
});
