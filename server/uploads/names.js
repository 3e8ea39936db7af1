// For files that spread a person's name over several columns.
import * as cell from './reader/cells.js';

export const FIRST_NAMES = 'first name, given name, given names, forename';

const part = (label, names) => ({
  label,
  names: [names],
  cell: cell.text,
  partOf: 'name',
});

export const NAME_PARTS = {
  middleName: part('Middle name', 'middle name, middle initial'),
  surname: part(
    'Surname',
    'surname, last name, family name, second name, doctor surname, doctor last name, dr surname, dr last name',
  ),
};
