import * as account from '../../domain/accounts/accounts.js';
import { checked } from './faults.js';
import { FIRST_NAMES, NAME_PARTS } from './names.js';
import { HEADQUARTERS_NAMES, TERRITORY_NAMES } from './places.js';
import * as cell from './reader/cells.js';

const checkedBy = (schema, kind) => label => {
  const { read } = kind(label);
  return { read: text => checked(schema, read(text)) };
};

const ofManager = (...nouns) =>
  ['reports to', 'reporting to', 'reporting manager', 'manager', 'supervisor']
    .flatMap(manager => nouns.map(noun => `${manager} ${noun}`))
    .join(', ');

export const userColumns = {
  name: {
    label: 'Name',
    required: true,
    names: [
      'employee name, emp name, name of employee, name of the employee, staff name',
      'name, full name',
      FIRST_NAMES,
    ],
    cell: cell.text,
    help: 'The whole name.',
  },
  ...NAME_PARTS,
  email: {
    label: 'E-mail',
    required: true,
    names: [
      'official email, official email id, work email, company email, employee email',
      'email, email id, email address, mail id, mail',
    ],
    cell: checkedBy(account.email, cell.text),
    help: 'They sign in with it.',
  },
  role: {
    label: 'Role',
    required: true,
    names: ['role, user role', 'designation, job title, position'],
    cell: cell.choice([
      [
        'rep',
        'Rep, MR, Representative, Medical representative, Medical rep, Sales representative, Sales rep',
      ],
      [
        'manager',
        'Manager, Area manager, Regional manager, Zonal manager, Area sales manager, Regional sales manager, Zonal sales manager, National sales manager, Area business manager, ASM, RSM, ZSM, NSM, ABM, RBM',
      ],
      ['admin', 'Admin'],
    ]),
    help: 'Rep, Manager or Admin. The preview asks about other designations.',
  },
  reportsTo: {
    label: 'Reports to',
    telling: true,
    names: [
      ofManager('email', 'email id'),
      ofManager('code', 'emp code', 'employee code', 'id'),
      ofManager(''),
      ofManager('name'),
    ],
    cell: cell.digits(),
    help: 'The manager’s e-mail, employee code or name. Their row may come later.',
  },
  territories: {
    label: 'Territories',
    names: ['territories', ...TERRITORY_NAMES],
    cell: label => ({ ...cell.paragraph(label), verbatim: true }),
    help: 'A rep’s, with semicolons between them. An HQ column serves too.',
  },
  headquarters: {
    label: 'Headquarters',
    names: HEADQUARTERS_NAMES,
    cell: cell.text,
  },
  employeeCode: {
    label: 'Employee code',
    names: [
      'employee code, emp code, staff code',
      'employee id, emp id, employee no, emp no, employee number, staff id',
      'code',
    ],
    cell: cell.reference,
    help: 'Lets a row change its user’s e-mail.',
  },
  mobile: {
    label: 'Mobile',
    names: [
      'mobile, mobile no, mobile number, mob no, cell',
      'phone, phone no, phone number, contact no, contact number',
    ],
    cell: checkedBy(account.mobile, cell.digits()),
    help: 'One number, for their manager to ring.',
  },
  joinedOn: {
    label: 'Joining date',
    telling: true,
    names: ['joining date, date of joining, doj, join date, joined, hire date'],
    cell: cell.date,
    help: 'Today if blank. A new rep owes no reports for days before the upload.',
  },
  status: {
    label: 'Status',
    names: ['status, employee status, employment status, active'],
    cell: cell.choice([
      ['active', 'Active, Working, Confirmed, Probation, Yes, Y, True'],
      ['left', 'Left, Inactive, Resigned, Deactivated, No, N, False'],
    ]),
    help: 'Active or Left. Someone who has left is not added.',
  },
  leftOn: {
    label: 'Last working day',
    names: ['last working day, date of leaving, leaving date, exit date, dol'],
    cell: cell.date,
  },
};
