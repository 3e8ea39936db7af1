import Button from '../Control/Button/Button';
import { confirm } from '../Control/Overlay/questions';

// Removes what a FormSheet's form edits, after a question. The sheet shows a failure.
export default function RemoveButton({ form, noun, message, onRemove }) {
  async function remove() {
    const sure = await confirm({
      title: `Remove this ${noun}?`,
      message,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!sure) return;
    try {
      await onRemove();
    } catch (error) {
      form.setError('root', { message: error.message });
    }
  }

  return (
    <Button
      variant="text"
      tone="danger"
      icon="delete-outline"
      title={`Remove ${noun}`}
      onPress={remove}
    />
  );
}
