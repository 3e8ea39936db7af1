// What a file leaves for the admin to decide. A row whose question has no answer yet is an error.
import memoize from 'lodash/memoize.js';
import { attempt, reject } from './faults.js';
import { fold } from './reader/text.js';

const MOST_LISTED = 200;
const EVERY_SUBJECT = '*';

function chosenAnswer(options, wanted) {
  const chosen = options.find(({ value }) => value === wanted);
  return { answer: chosen?.value ?? null };
}

function typedAnswer(read, text) {
  if (!text) return { answer: null };
  const faults = [];
  const answer = attempt(faults, null, () => read(String(text))) ?? null;
  return { answer, error: faults[0]?.message };
}

// `answers` is {topic: {subject: value}}. A question is {topic, title, help, options, forAll}, and
// with `forAll` one answer may serve for all of its subjects. One with a `unit` is answered by
// typing a number, which its `read` checks.
export function createQuestions(answers = {}) {
  const asked = new Map();
  const keyOf = memoize(fold);

  function entryOf(question) {
    if (!asked.has(question.topic)) {
      const pairs = Object.entries(answers[question.topic] ?? {});
      asked.set(question.topic, {
        question,
        given: new Map(pairs.map(([subject, value]) => [fold(subject), value])),
        items: new Map(),
      });
    }
    return asked.get(question.topic);
  }

  // `label` and `detail` describe the subject, and `options` are further ones of its own.
  function ask(question, { subject, message, ...shown }) {
    const { given, items } = entryOf(question);
    const key = keyOf(subject);
    if (!items.has(key)) {
      const wanted =
        given.get(key) ?? (question.forAll ? given.get(EVERY_SUBJECT) : null);
      const answered = question.unit
        ? typedAnswer(question.read, wanted)
        : chosenAnswer([...question.options, ...(shown.options ?? [])], wanted);
      items.set(key, { subject, ...shown, rows: 0, ...answered });
    }
    const item = items.get(key);
    item.rows += 1;
    return item.answer ?? reject(message, { asked: true });
  }

  const list = () =>
    [...asked.values()].map(({ question, items }) => {
      const all = [...items.values()];
      return {
        ...question,
        count: all.length,
        open: all.filter(item => item.answer === null).length,
        items: all.slice(0, MOST_LISTED),
      };
    });

  return { ask, list };
}
