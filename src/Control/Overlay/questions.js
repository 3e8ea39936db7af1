import uniqueId from 'lodash/uniqueId.js';
import { useState, useSyncExternalStore } from 'react';
import { useWide } from '../../Themes/theme';
import Button from '../Button/Button';
import createTopmost from './createTopmost';
import SheetFrame from './SheetFrame';
import Text from '../Display/Text';
import TextField from '../Form/TextField';
import { Submits } from '../Form/useFault';

// Kept here so that a question outlives the sheet that it was asked from.
let queue = [];
const listeners = new Set();

function update(next) {
  queue = next;
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const ask = question =>
  new Promise(resolve =>
    update([...queue, { ...question, id: uniqueId(), resolve }]),
  );

export const confirm = async question => (await ask(question)) !== null;

export const prompt = question =>
  ask({ label: 'Reason', required: true, ...question });

function Question({
  title,
  message,
  label,
  required,
  initial = '',
  placeholder,
  maxLength = 500,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  danger,
  onAnswer,
}) {
  const [text, setText] = useState(initial);
  const [tries, setTries] = useState(0);
  const [warned, setWarned] = useState(false);
  // A dialog on a wide screen focuses its own first field.
  const wide = useWide();
  const missing = required && !text.trim();
  const cancel = () => onAnswer(null);
  const dismiss = () =>
    text === initial || warned ? cancel() : setWarned(true);
  const accept = () =>
    missing || text.trim().length > maxLength
      ? setTries(tries + 1)
      : onAnswer(text.trim());
  return (
    <SheetFrame
      title={title}
      width={440}
      onClose={dismiss}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            title={cancelLabel}
            onPress={cancel}
          />
          <Button
            grow
            variant={danger ? 'danger' : 'primary'}
            title={confirmLabel}
            onPress={accept}
          />
        </>
      }
    >
      {message ? <Text tone="muted">{message}</Text> : null}
      {label ? (
        <Submits value={tries}>
          <TextField
            autoFocus={!wide}
            multiline
            {...{ label, placeholder, maxLength }}
            value={text}
            onChange={setText}
            hint={warned && 'Close again to discard what you typed.'}
            error={tries > 0 && missing && `${label} is required`}
          />
        </Submits>
      ) : null}
    </SheetFrame>
  );
}

const useIsTopmost = createTopmost();

export function QuestionHost() {
  const topmost = useIsTopmost();
  const first = useSyncExternalStore(subscribe, () => queue[0]);
  if (!first || !topmost) return null;
  const { id, resolve, ...question } = first;
  const answer = value => {
    update(queue.filter(other => other.id !== id));
    resolve(value);
  };
  return <Question key={id} {...question} onAnswer={answer} />;
}
