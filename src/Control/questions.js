import { useEffect, useState } from 'react';
import Button from './Button';
import SheetFrame from './SheetFrame';
import Text from './Text';
import TextField from './TextField';

// iOS presents a modal only from the topmost one, so each open sheet adds a host and the last one asks.
const hosts = [];

const ask = question =>
  new Promise(resolve => hosts[hosts.length - 1]({ ...question, resolve }));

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
  const missing = required && !text.trim();
  const cancel = () => onAnswer(null);
  const accept = () => (missing ? setTried(true) : onAnswer(text.trim()));
  return (
    <SheetFrame
      title={title}
      width={440}
      onClose={cancel}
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
          autoFocus
          multiline
          {...{ label, placeholder, maxLength }}
          value={text}
          onChange={setText}
          error={tried && missing && `${label} is required`}
        />
      ) : null}
    </SheetFrame>
  );
}

export function QuestionHost() {
  const [queue, setQueue] = useState([]);
  useEffect(() => {
    let asked = 0;
    const host = question => {
      const id = asked++;
      setQueue(waiting => [...waiting, { ...question, id }]);
    };
    hosts.push(host);
    return () => {
      hosts.splice(hosts.indexOf(host), 1);
    };
  }, []);
  if (queue.length === 0) {
    return null;
  }
  const [{ id, resolve, ...question }] = queue;
  const answer = value => {
    setQueue(waiting => waiting.filter(other => other.id !== id));
    resolve(value);
  };
  return <Question key={id} {...question} onAnswer={answer} />;
}
