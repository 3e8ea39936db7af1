import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as field from '../../domain/fields.js';
import { serverAddress } from '../../domain/serverAddress.js';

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
