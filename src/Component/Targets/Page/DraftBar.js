import Button from '../../../Control/Button/Button';
import IconButton from '../../../Control/Button/IconButton';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';

export default function DraftBar({ draft, typing, elsewhere }) {
  const format = useFormat();
  const wide = useWide();
  const { length } = draft.pending;
  return (
    <>
      <Stack grow gap={0} aria-live="polite">
        <Text
          variant="label"
          tone={length ? 'warning' : 'muted'}
          align={wide ? 'right' : undefined}
        >
          {length
            ? format.count(length, 'unsaved change')
            : 'No unsaved changes'}
        </Text>
        {elsewhere > 0 && (
          <Text variant="caption" align={wide ? 'right' : undefined}>
            {format.number(elsewhere)} not in this view
          </Text>
        )}
      </Stack>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!draft.canUndo}
        onPress={draft.undo}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!draft.canRedo}
        onPress={draft.redo}
      />
      {wide && (
        <Button
          variant="secondary"
          title="Discard"
          disabled={!length}
          onPress={() => draft.discard(() => true)}
        />
      )}
      <Button
        title="Save"
        busy={draft.busy}
        disabled={
          !typing && (!length || draft.pending.some(edit => edit.error))
        }
        onPress={draft.save}
      />
    </>
  );
}
