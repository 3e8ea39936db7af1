// What a file leaves for the admin to decide. A row whose question has no answer yet is an error.
import memoize from 'lodash/memoize.js';
import { reject } from './faults.js';
import { fold } from './reader/text.js';

const MOST_LISTED = 200;
const EVERY_SUBJECT = '*';

// `answers` is {topic: {subject: value}}. A question is {topic, title, help, options, forAll}, and
// with `forAll` one answer may serve for all of its subjects.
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
      const chosen = [...question.options, ...(shown.options ?? [])].find(
        ({ value }) => value === wanted,
      );
      const answer = chosen?.value ?? null;
      items.set(key, { subject, ...shown, rows: 0, answer });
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
