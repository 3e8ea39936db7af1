import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as field from '../../domain/values/fields.js';
import { serverAddress } from '../../domain/accounts/serverAddress.js';
import { readCell } from '../../domain/targets/targets.js';

const faultOf = (schema, value) =>
  field.describeFault(schema.safeParse(value).error);

test('numbers are read as people type them, or refused', () => {
  const amount = field.typed(field.decimal('Amount'));
  for (const [typed, value] of [
    [' 40 ', 40],
    ['1,200', 1200],
    ['1,23,456.50', 123456.5],
    ['12,5', 12.5],
    ['.5', 0.5],
    ['४५०', 450],
    ['٤٥٠', 450],
    ['١٬٢٠٠٫٥', 1200.5],
  ]) {
    assert.equal(amount.parse(typed), value);
  }
  for (const typed of ['1,2,3', '12 km', '1e3', '0,125'])
    assert.equal(faultOf(amount, typed), 'Amount must be a number');
  assert.equal(faultOf(amount, ''), 'Amount is required');
  assert.equal(
    faultOf(amount, '-1'),
    'Amount must be between 0 and 10,000,000',
  );
});

test('the digits of every keyboard are read', () => {
  const scripts =
    'arab arabext beng deva fullwide gujr guru khmr knda laoo mlym mong mtei mymr olck orya sinh tamldec telu thai tibt';
  for (const numberingSystem of scripts.split(' ')) {
    const typed = (1234567890).toLocaleString('en', {
      numberingSystem,
      useGrouping: false,
    });
    assert.notEqual(typed, '1234567890');
    assert.equal(field.readNumber(typed), 1234567890, numberingSystem);
  }
  const cell = { measure: 'qty', current: null, price: 2 };
  assert.deepEqual(readCell('४५०', cell).after, { qty: 450, value: 900 });
  assert.match(readCell('१.२००', cell).error, /could mean two numbers/);
});

test('a whole number with a decimal mark is refused, never rounded or joined', () => {
  const qty = field.typedWhole('Quantity', 0, 5000);
  for (const typed of ['1,5', '2.5', '1.000', '1,00', '१,५', 2.5])
    assert.equal(faultOf(qty, typed), 'Quantity must be a whole number');
  assert.deepEqual(
    ['1,200', ' ४५० ', 7].map(typed => qty.parse(typed)),
    [1200, 450, 7],
  );
});

test('text that the database cannot hold is refused, and emoji are not', () => {
  assert.equal(field.name().parse(' Dr. 😀 '), 'Dr. 😀');
  for (const text of ['a\0', 'a\ud83d'])
    assert.match(faultOf(field.name(), text), /cannot be stored/);
});

test('dates and instants must exist', () => {
  assert.match(faultOf(field.date(), '2027-02-29'), /real date/);
  assert.match(
    faultOf(field.instant('Time'), '2027-02-28T10:00:00'),
    /with its zone/,
  );
  assert.equal(
    field.instant('Time').parse('2027-02-28T10:00+05:30'),
    '2027-02-28T04:30:00.000Z',
  );
});

test('however a server’s address is typed or pasted, it names one server', () => {
  for (const typed of [
    'crm.example.com',
    'HTTPS://CRM.example.com/',
    'https://crm.example.com/app/day?date=1',
  ]) {
    assert.equal(serverAddress.parse(typed), 'https://crm.example.com');
  }
  assert.equal(
    serverAddress.parse('http://localhost:8080/app'),
    'http://localhost:8080',
  );
  assert.match(faultOf(serverAddress, 'rep@example.com'), /must look like/);
});
