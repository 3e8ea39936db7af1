import { useNavigation } from '@react-navigation/native';
import Button from '../Control/Button/Button';
import EnterKey from '../Control/Form/EnterKey';
import { Row, Stack } from '../Control/Layout/Layout';
import Notice from '../Control/Display/Notice';
import { confirm } from '../Control/Overlay/questions';
import Sheet from '../Control/Overlay/Sheet';
import { Submits } from '../Control/Form/useFault';
import { useWide } from '../Themes/theme';
import useLeaveGuard from './useLeaveGuard';

const SESSION_ENDED = 'Your session has ended. What you typed is kept.';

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
  // On a phone the return key only puts the keyboard away.
  const onEnter = useWide() ? form.submit : undefined;

  const navigation = useNavigation();
  const signInAgain = form.failureStatus === 401 && {
    label: 'Sign in again',
    onPress() {
      form.clearErrors('root');
      navigation.navigate('SignInAgain');
    },
  };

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
      title={title}
      subtitle={subtitle}
      onClose={close}
      footer={
        <Stack grow>
          {form.failure ? (
            <Notice
              tone="danger"
              message={signInAgain ? SESSION_ENDED : form.failure}
              action={signInAgain}
            />
          ) : null}
          <Row>
            <Button grow variant="secondary" title="Cancel" onPress={close} />
            <Button
              grow
              title={saveLabel}
              busy={form.busy}
              onPress={form.submit}
            />
          </Row>
        </Stack>
      }
    >
      <Submits value={form.formState.submitCount}>
        <EnterKey value={onEnter}>{children}</EnterKey>
      </Submits>
    </Sheet>
  );
}
