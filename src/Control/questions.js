import uniqueId from 'lodash/uniqueId.js';
import { useEffect, useId, useState, useSyncExternalStore } from 'react';
import { useWide } from '../Themes/theme';
import Button from './Button';
import SheetFrame from './SheetFrame';
import Text from './Text';
import TextField from './TextField';

// iOS presents a modal only from the topmost one, so each open sheet adds a host and the last one asks.
// The queue is kept here so that a question outlives the sheet that it was asked from.
let state = { hosts: [], queue: [] };
const listeners = new Set();

function update(change) {
  state = { ...state, ...change };
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const ask = question =>
  new Promise(resolve =>
    update({
      queue: [...state.queue, { ...question, id: uniqueId(), resolve }],
    }),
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
  const [tried, setTried] = useState(false);
  const [warned, setWarned] = useState(false);
  // A dialog on a wide screen focuses its own first field.
  const wide = useWide();
  const missing = required && !text.trim();
  const cancel = () => onAnswer(null);
  const dismiss = () =>
    text === initial || warned ? cancel() : setWarned(true);
  const accept = () =>
    missing || text.trim().length > maxLength
      ? setTried(true)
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
        <TextField
          autoFocus={!wide}
          multiline
          {...{ label, placeholder, maxLength }}
          value={text}
          onChange={setText}
          hint={warned && 'Close again to discard what you typed.'}
          error={tried && missing && `${label} is required`}
        />
      ) : null}
    </SheetFrame>
  );
}

export function QuestionHost() {
  const host = useId();
  const { hosts, queue } = useSyncExternalStore(subscribe, () => state);
  useEffect(() => {
    update({ hosts: [...state.hosts, host] });
    return () => update({ hosts: state.hosts.filter(other => other !== host) });
  }, [host]);
  if (queue.length === 0 || hosts[hosts.length - 1] !== host) {
    return null;
  }
  const [{ id, resolve, ...question }] = queue;
  const answer = value => {
    update({ queue: state.queue.filter(other => other.id !== id) });
    resolve(value);
  };
  return <Question key={id} {...question} onAnswer={answer} />;
}
