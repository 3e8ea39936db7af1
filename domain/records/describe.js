// The parts from which each kind of record is described. docs/architecture.md has worked examples.
import isEqual from 'lodash/isEqual.js';
import isNil from 'lodash/isNil.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import once from 'lodash/once.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import * as z from 'zod';
import * as field from '../values/fields.js';

// The order of a push. A kind may depend on those of earlier stages.
export const STAGES = { outlets: 0, plans: 1, days: 2, entries: 3, months: 4 };

// A field that the rep enters: its column's SQL type and its zod rule. Options:
//   blank           its value in a new form, if not the one that the rule suggests
//   lineKey         for a list of objects, the fields that identify a line
//   resetIfLeftOut  an edit that leaves it out gives it its default, not the stored value
export const column = (type, rule, options) => ({ type, rule, ...options });

// Null and left out parse alike, so they have the same digest.
export const orNull = rule => field.optional(rule).default(null);

export const idList = (label, max) =>
  field.list(label, field.id(label), max).overwrite(all => [...new Set(all)]);
export const areaIds = () => idList('Areas', 200);

// The rule under any default, preprocessing and list.
export function innerRule(rule) {
  const inner = rule.out ?? rule.unwrap?.();
  return inner ? innerRule(inner) : rule;
}

export const revisionFields = once(() => ({
  id: field.id(),
  rev: field.orElse(field.whole('Revision', 1, 1_000_000), 1),
  recordedAt: field.instant('Recording time').nullish(),
  // The server's revision that the edit began from, 0 for a new record.
  baseRev: field.whole('Base revision', 0, 1_000_000).nullish(),
  // Sent again after a restore.
  resent: field.flag('Resent').nullish(),
}));

function blankOf({ type, rule, blank }) {
  if (blank !== undefined) return blank;
  const { data } = rule.safeParse(null);
  const isTyped = type === 'text' && innerRule(rule) instanceof z.ZodString;
  return data === null && isTyped ? '' : data;
}

// What a description may leave out. It must have `entity` (its list's name in the API), `stage` and `fields`.
const USUAL = {
  // Columns that the server fills in, with their SQL types.
  serverColumns: {},
  // Adds rules that span several fields.
  refine: schema => schema,
  // Its rows have a `rep_id`.
  ownedByRep: true,
  // Each edit has a revision, by which conflicts are found.
  hasRevisions: true,
  deletable: false,
  // An edit carries only the fields that changed.
  partialEdits: false,
  // The kind whose server rules apply this one too, and that is sent after it.
  partOf: null,
  // While one is refused, its month's statement waits.
  affectsPay: false,
  // Sending one freezes a month, so work saved later goes in a later batch.
  submitsMonth: false,
  // Values that a record has on the phone until it is given others.
  initial: {},
  // With a record's id, the key of its form's draft.
  draftPrefix: null,
  // `data → values`. With values, a refused record shows them and waits for the rep instead of being retried.
  undoIfRefused: null,
  // After a restore: the record to send again, or false. `restored` is the server's row, if it has one,
  // and `differs` says that it has none, or another revision or content.
  resend: (row, { differs }) => differs && row,
  // Whether such a record replaces an unsent edit of it.
  replacesUnsent: () => false,
};

// `fields` is a function, and schemas are built on first use, since building them all slows the app's start.
export function describeRecord(description) {
  const kind = { ...USUAL, ...description };
  const fields = once(description.fields);
  const rules = () => mapValues(fields(), 'rule');
  const form = once(() => kind.refine(z.object(rules())));
  const schema = once(() =>
    kind.refine(
      z.object({
        ...(kind.hasRevisions ? revisionFields() : { id: field.id() }),
        ...(kind.partialEdits ? z.object(rules()).partial().shape : rules()),
        ...(kind.deletable && {
          deleted: field.orElse(field.flag('Deleted'), false),
        }),
      }),
    ),
  );
  const blanks = once(() =>
    pickBy(mapValues(fields(), blankOf), blank => blank !== undefined),
  );
  // What the rep entered, without what the server or an approver made of it.
  const contentOf = row =>
    omitBy(
      schema().safeParse({ ...row, state: 'draft', recordedAt: null }).data,
      isNil,
    );

  return {
    // What is pushed of an unsent record, of which the rep set the fields named in `changed`.
    toSend: (data, changed) => (kind.partialEdits ? pick(data, changed) : data),
    ...kind,
    get fields() {
      return fields();
    },
    // The rules of what the rep enters, and of the record as it is pushed.
    get form() {
      return form();
    },
    get schema() {
      return schema();
    },
    // A form's starting values for every optional field: the record's own, or else blank.
    formValues: record =>
      mapValues(blanks(), (blank, name) => record?.[name] ?? blank),
    isSameEdit: (row, other) =>
      row.rev === other.rev && isEqual(contentOf(row), contentOf(other)),
  };
}

// For `resend` rules.
export const isNewer = (row, restored) => !restored || restored.rev < row.rev;
export const submittedAgain = row => ({
  ...row,
  state: row.state === 'draft' ? 'draft' : 'submitted',
});

// The server's columns of a record that a manager approves or rejects.
export const DECISION = {
  comment: 'text',
  decidedAt: 'timestamptz',
  decidedBy: 'uuid',
};
