// An outlet's optional fields, through pushes, the admin's routes and files.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import pick from 'lodash/pick.js';
import { hasBirthday, hoursText } from '../../domain/outlets/sittings.js';
import {
  birthday,
  hours,
  weekdays,
} from '../../server/uploads/sittingCells.js';
import { addRep, outletIn, setUpCompany } from '../support/company.js';
import { startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, rep, products } = await setUpCompany(server);
const other = await addRep(server);
const stored = async ({ id }) => (await admin.get(`/outlets/${id}`)).outlet;

const DETAILS = {
  hospital: 'Lotus Hospital',
  address: '12, Kiln Lane',
  qualification: 'MBBS, MD',
  registrationNo: '0042/A',
  email: 'mehta@example.com',
  birthday: '02-29',
  visitDays: [1, 3, 5],
  visitHours: [
    { from: '10:00', to: '13:00' },
    { from: '17:00', to: '20:00' },
  ],
  visitsPerMonth: 4,
  focusProductIds: [products[1].id, products[0].id],
  otherAreaIds: [rep.areas.ex.id],
  chemistIds: [rep.outlets.chemist.id],
};
const detailsOf = outlet => pick(outlet, Object.keys(DETAILS));

test('the fields are pulled, outlast an edit that leaves them out, and follow a move', async () => {
  const known = outletIn(rep.areas.hq, { name: 'Dr. Pushed' });
  const { id } = known;
  await rep.pushOk({ outlets: [{ ...known, ...DETAILS }] });
  await rep.pushOk({ outlets: [{ ...known, rev: 2, phone: '555 0100' }] });
  await admin.patch(`/admin/outlets/${id}`, { notes: 'Second floor' });
  const { outlets } = (await rep.pull()).changes;
  assert.deepEqual(detailsOf(outlets.find(one => one.id === id)), DETAILS);
  const { links } = await admin.get(`/outlets/${rep.outlets.chemist.id}`);
  assert.deepEqual(
    links.outlets.map(one => one.id),
    [id],
  );
  const { rows } = await admin.get(`/outlets?areaId=${rep.areas.ex.id}`);
  assert.deepEqual(
    rows.map(one => one.name),
    ['Dr. Bina Rao', 'Dr. Pushed'],
  );

  for (const [change, message] of [
    [{ visitDays: [0] }, /between 1 and 7/],
    [{ birthday: '02-30' }, /real month and day/],
    [{ visitHours: [{ from: '13:00', to: '10:00' }] }, /end after/],
    [{ visitsPerMonth: 1.5 }, /whole number/],
    [{ email: 'mehta' }, /E-mail/],
    [{ focusProductIds: [id] }, /does not exist/],
    [{ otherAreaIds: [other.areas.ex.id] }, /own territory/],
  ]) {
    const { status, body } = await admin.request(
      'PATCH',
      `/admin/outlets/${id}`,
      change,
    );
    assert.equal(status, 400);
    assert.match(body.message, message);
  }

  await rep.pushOk({ outlets: [{ id, rev: 3, visitDays: [], email: null }] });
  await admin.patch(`/admin/outlets/${id}`, { routeAreaId: other.areas.hq.id });
  assert.deepEqual(detailsOf(await stored(known)), {
    ...DETAILS,
    visitDays: null,
    email: null,
    otherAreaIds: null,
  });
});

test('an upload reads every field, and a second one changes only what it gives', async () => {
  const { commit, preview } = uploader(server);
  const place = `Town Centre,${rep.territory.name}`;
  const file = [
    'Doctor,Area,Territory,Clinic,Address,Degree,Reg No,Email ID,DOB,OPD Days,Timings,Frequency,Focus Brands,Other areas,Linked chemists',
    `Dr. Işıl,${place},Lotus Hospital,"12, Kiln Lane","MBBS, MD",0042/A,Mehta@example.com,29/02/1972,MWF,10-1 & 5-8 pm,4,"P2, cardiol 10",riverside,M/s City Chemist`,
    `Dr. Lost,${place},,,,,,,,,,,,Nobody`,
  ];
  const first = await commit('doctors', ...file);
  assert.deepEqual(outcome(first), [1, 0, 0, [3]]);
  assert.match(first.errors[0].message, /has no chemist “Nobody”/);
  const [added] = (await admin.get('/outlets?q=isil')).rows;
  assert.deepEqual(detailsOf(added), DETAILS);
  assert.deepEqual(outcome(await commit('doctors', ...file)), [0, 0, 1, [3]]);

  const edit = [
    'Name,Area,Territory,Visit days,Hospital,Visits per month',
    `IŞIL,${place},Sat,,0`,
  ];
  assert.deepEqual((await preview('doctors', ...edit)).changes[0].differences, [
    { key: 'visitDays', before: 'Mon, Wed, Fri', after: 'Sat' },
    { key: 'visitsPerMonth', before: 4, after: 0 },
  ]);
  await commit('doctors', ...edit);
  assert.deepEqual(detailsOf(await stored(added)), {
    ...DETAILS,
    visitDays: [6],
    visitsPerMonth: 0,
  });

  await commit(
    'stockists',
    'Name,Area,Territory,Other territories',
    `Delta Distributors,${place},${other.territory.name}`,
  );
  assert.deepEqual((await stored(rep.outlets.stockist)).otherTerritoryIds, [
    other.territory.id,
  ]);
});

test('an export holds every field, and uploads again unchanged', async () => {
  for (const [tab, { territory }, cell] of [
    ['doctors', rep, '29 February'],
    ['doctors', other, 'City Chemist'],
    ['stockists', rep, other.territory.name],
  ]) {
    const file = await admin.get(
      `/outlets?format=csv&tab=${tab}&territoryId=${territory.id}`,
    );
    assert.ok(file.includes(cell), file);
    const { created, updated, errors } = await uploader(server).preview(
      tab,
      file,
    );
    assert.deepEqual([created, updated, errors], [0, 0, []]);
  }
});

test('days, hours and birthdays are read as typed, or refused where unclear', () => {
  const clues = { orders: new Set() };
  const check = (kind, cases, show = String) => {
    const read = text => show(kind('Cell').read(text, clues));
    for (const [text, expected] of Object.entries(cases)) {
      if (expected instanceof RegExp)
        assert.throws(() => read(text), { message: expected }, text);
      else assert.equal(read(text), expected, text);
    }
  };
  check(weekdays, {
    'Mon to Wed & Sat': '1,2,3,6',
    'Tues., Thurs.': '2,4',
    'Mon-Wed-Fri': '1,3,5',
    'Sat – Mon': '1,6,7',
    Fridays: '5',
    Daily: '1,2,3,4,5,6,7',
    '1;3': '1,3',
    'M, T': /cannot be read/,
    'Mon-': /cannot be read/,
    'not Mon': /cannot be read/,
  });
  check(
    hours,
    {
      '5-8, 10.30-1': '10:30–13:00, 17:00–20:00',
      '7-9 PM': '19:00–21:00',
      '05:00 - 08:00 p.m.': '17:00–20:00',
      '11 to 2pm': '11:00–14:00',
      '0900-1700': '09:00–17:00',
      '8-1': '08:00–13:00',
      '7-9': /morning or evening/,
      '22:00-25:00': /start and an end/,
      evening: /cannot be read/,
    },
    hoursText,
  );
  check(birthday, {
    '14th March': '03-14',
    '14-Mar': '03-14',
    '14/3': '03-14',
    '1968-03-14': '03-14',
    '3/4': /no clear day/,
    'Mar 1968': /no clear day/,
    '03/04/1968': /ambiguous/,
  });
  assert.ok(hasBirthday(DETAILS, '2027-02-28'));
  assert.ok(!hasBirthday(DETAILS, '2028-02-28'));

  const time = fc
    .nat(1439)
    .map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
  fc.assert(
    fc.property(fc.uniqueArray(time, { minLength: 2, maxLength: 2 }), times => {
      const [from, to] = times.toSorted();
      assert.deepEqual(hours('Hours').read(hoursText([{ from, to }])), [
        { from, to },
      ]);
    }),
    { seed: 19, numRuns: 500 },
  );
});
