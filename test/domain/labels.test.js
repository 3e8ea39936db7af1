import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  callLabeller,
  listedLabels,
  outletLabels,
  productLabel,
} from '../../domain/values/labels.js';

test('a product’s label has its pack only where there are two', () => {
  const products = [
    { id: 'a', name: 'Cardiol', packSize: '10 tablets' },
    { id: 'b', name: 'cardiol', packSize: '30 tablets' },
    { id: 'c', name: 'Cardiol', packSize: '' },
    { id: 'd', name: 'constructor', packSize: '100 ml' },
  ];
  assert.deepEqual(
    [...'abcde'].map(id => productLabel(products, id)),
    [
      'Cardiol (10 tablets)',
      'cardiol (30 tablets)',
      'Cardiol',
      'constructor',
      'Unknown product',
    ],
  );
});

test('namesake outlets get no more than tells them apart', () => {
  const labelsOf = (...outlets) => [
    ...outletLabels(
      outlets.map((outlet, id) => ({
        id,
        name: 'Sai',
        type: 'chemist',
        areaName: 'East',
        ...outlet,
      })),
    ).values(),
  ];
  assert.deepEqual(labelsOf({}, { name: 'Om' }), ['Sai', 'Om']);
  assert.deepEqual(labelsOf({}, { areaName: 'West', type: 'stockist' }), [
    'Sai (East)',
    'Sai (West)',
  ]);
  assert.deepEqual(labelsOf({}, { type: 'stockist' }), [
    'Sai (Chemist)',
    'Sai (Stockist)',
  ]);
  assert.deepEqual(labelsOf({}, {}), ['Sai (#0)', 'Sai (#1)']);
  assert.deepEqual(labelsOf({ phone: '98200' }, {}, { areaName: 'West' }), [
    'Sai (East, 98200, #0)',
    'Sai (East, #1)',
    'Sai (West)',
  ]);
});

test('a list that shows area and kind marks only the namesakes that share both', () => {
  const outlets = ['e', 'e', 'w'].map((routeAreaId, index) => ({
    id: `0000-ab0${index}`,
    name: 'Sai',
    type: 'chemist',
    routeAreaId,
  }));
  assert.deepEqual(
    [...listedLabels(outlets).values()],
    ['Sai (#ab00)', 'Sai (#ab01)', 'Sai'],
  );
});

test('a hospital or an address tells namesakes apart before a mark does', () => {
  const outlets = [
    { hospital: 'City Hospital', address: 'Ward 1' },
    { hospital: 'Sai Clinic', address: 'Ward 1' },
    { hospital: 'Sai Clinic', address: 'Ward 2' },
    { address: '12, Kiln Lane,\nbehind the old bus stand, Riverside' },
    {},
    {},
  ].map((place, id) => ({ id, name: 'Rao', type: 'doctor', ...place }));
  assert.deepEqual(
    [...listedLabels(outlets).values()],
    [
      'Rao (City Hospital)',
      'Rao (Sai Clinic, Ward 1)',
      'Rao (Sai Clinic, Ward 2)',
      'Rao (12, Kiln Lane, behind the old bus…)',
      'Rao (#4)',
      'Rao (#5)',
    ],
  );
});

test('two calls on one outlet are no namesakes, and each keeps the name of its time', () => {
  const call = (outletId, outletName, routeAreaId) => ({
    outletId,
    outletName,
    routeAreaId,
  });
  const calls = [
    call(1, 'Sai', 'e'),
    call(1, 'Sai', 'e'),
    call(2, 'Om', 'e'),
    call(2, 'Om Sai', 'e'),
    call(3, 'Om', 'w'),
  ];
  assert.deepEqual(
    calls.map(
      callLabeller(calls, { e: { name: 'East' }, w: { name: 'West' } }),
    ),
    ['Sai', 'Sai', 'Om (East)', 'Om Sai', 'Om (West)'],
  );
});
