import Button from '../Control/Button';
import Notice from '../Control/Notice';
import { confirm } from '../Control/questions';
import Sheet from '../Control/Sheet';
import useLeaveGuard from './useLeaveGuard';

// A sheet around a useSubmit form. It asks before typed text is lost.
export default function FormSheet({
  form,
  title,
  subtitle,
  saveLabel = 'Save',
  onClose,
  children,
}) {
  useLeaveGuard(form.dirty && !form.busy);

  async function close() {
    const question = {
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    };
    if (!form.dirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      onClose={close}
      footer={
        <>
          <Button grow variant="secondary" title="Cancel" onPress={close} />
          <Button
            grow
            title={saveLabel}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {form.failure ? <Notice tone="danger" message={form.failure} /> : null}
      {children}
    </Sheet>
  );
}
