import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { confirm } from '../Control/Overlay/questions';
import useUnloadWarning from '../Control/Form/useUnloadWarning';
import { noteUnsaved } from './unsaved';

// Returns `release`, to call just before leaving after a save, when `dirty` has not yet re-rendered.
export default function useLeaveGuard(
  dirty,
  message = 'What you changed here has not been saved.',
  onDiscard,
) {
  const navigation = useNavigation();
  const released = useRef(false);

  useEffect(() => {
    released.current = false;
  }, [dirty]);
  useEffect(() => (dirty ? noteUnsaved(message) : undefined), [dirty, message]);
  useUnloadWarning(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    const question = {
      title: 'Discard changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    };
    if (!released.current) {
      if (!(await confirm(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
