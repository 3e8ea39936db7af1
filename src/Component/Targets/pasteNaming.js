import once from 'lodash/once.js';
import { readHeadings } from '../../../domain/targets/pastedHeadings.js';
import { finderOf } from '../../Control/Spreadsheet/pasteByName.js';
import { SUBJECTS } from './choices.js';

// What the names and headings of a pasted block mean in a view. An export holds everyone's targets,
// so a line that names another rep or product than the view's is not for it.
export default function pasteNaming({ choices, view, measure }) {
  function namesOf(id, label) {
    const { code, packSize, email, employeeCode } =
      choices.productById[id] ?? choices.userById[id] ?? {};
    return [label, packSize && label + packSize, code, email, employeeCode];
  }
  const options = choices[SUBJECTS[view.by].list];
  const finder = once(() =>
    finderOf(options, ({ value, label }) => namesOf(value, label)),
  );
  return {
    namesOf: ({ key, label }) => namesOf(key, label),
    readHeadings: line => readHeadings(line, { months: view.months, measure }),
    strangerIn(names) {
      const named = names.length > 1 && options[finder()(names)];
      return named && named.value !== view.id ? named.label : null;
    },
  };
}
