import { createSelector } from '@reduxjs/toolkit';
import once from 'lodash/once.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { changeLock } from '../../domain/calls/callEntry.js';
import { givenInYear, yearlyLimit } from '../../domain/calls/samples.js';
import { dateIn } from '../../domain/dates/dates.js';
import { heldFrom } from '../../domain/days/days.js';
import { historyIds } from '../../domain/outlets/merges.js';
import { sortByName } from '../../domain/values/search.js';
import { selectDcrsByDate } from './daySelectors.js';
import { withUnsent } from './outbox.js';
import {
  selectAcceptedGroups,
  selectById,
  selectList,
  selectRecord,
  selectSettings,
  selectToday,
} from './selectors.js';

// Why a call on `date` cannot be added, or `call` changed; null when it can.
export const selectCallLock = (state, date, call) =>
  changeLock(
    date,
    { call, dcr: selectDcrsByDate(state)[date] },
    selectToday(state),
  );

// The rep's own call, or one recalled from an outlet's earlier visits.
export const selectCall = (state, id) =>
  selectRecord(state, 'calls', id) ??
  selectList('recalls')(state)
    .flatMap(recall => recall.calls)
    .find(call => call.id === id);

export const selectIsDeleted = ({ records: { rows, outbox } }, id) =>
  Boolean(withUnsent(rows.calls?.[id], outbox.calls?.[id])?.deleted);

export const selectProductsByName = createSelector(
  [selectList('products')],
  sortByName,
);

// The opening balances stand at the start of the months held at the last sync, which may be last month's.
const selectBalancesFrom = state =>
  heldFrom(
    state.sync.serverTime
      ? dateIn(state.sync.serverTime, selectSettings(state).timeZone)
      : selectToday(state),
  );

// Samples in hand, by product id.
export const selectSampleBalances = createSelector(
  [
    selectList('openingBalances'),
    selectList('dispatches'),
    selectList('calls'),
    selectBalancesFrom,
    selectToday,
  ],
  (openings, dispatches, calls, from, today) => {
    const balances = {};
    const add = (id, qty) => (balances[id] = (balances[id] ?? 0) + qty);
    for (const { id, qty } of openings) add(id, qty);
    for (const { productId, qty, date } of dispatches)
      if (from <= date && date <= today) add(productId, qty);
    for (const { samples, date } of calls)
      if (from <= date) samples.forEach(line => add(line.productId, -line.qty));
    return balances;
  },
);

// `{outletId, date, id}` of a call → `productId` → {given, limit}, or null where no limit applies.
// `given` is what the doctor got that year on every other call, whoever made it.
export const selectSampleUsage = createSelector(
  [
    selectAcceptedGroups('calls', 'outletId'),
    selectById('sampleCounts'),
    selectById('outlets'),
    selectById('products'),
    selectSettings,
    selectBalancesFrom,
  ],
  (own, counts, outlets, products, settings, from) =>
    ({ outletId, date, id }) => {
      if (outlets[outletId]?.type !== 'doctor') return () => null;
      const calls = historyIds(outlets[outletId])
        .flatMap(each => own.get(each) ?? [])
        .filter(call => call.id !== id && call.date >= from);
      const given = once(() =>
        givenInYear(
          date,
          { calls, elsewhere: counts[outletId]?.years },
          settings,
        ),
      );
      return productId => {
        const limit = yearlyLimit(products[productId] ?? {}, settings);
        return limit === null
          ? null
          : { given: given()[productId] ?? 0, limit };
      };
    },
);

// The competitors that the rep has named, latest first, as {name, ownProductId}.
export const selectRecentCompetitors = createSelector(
  [selectList('calls')],
  calls =>
    uniqBy(
      orderBy(
        calls.filter(call => call.rcpa.length),
        'time',
        'desc',
      )
        .flatMap(call => call.rcpa)
        .filter(line => line.competitorName),
      line => line.ownProductId + line.competitorName.toLowerCase(),
    ).map(({ competitorName, ownProductId }) => ({
      name: competitorName,
      ownProductId,
    })),
);

export const selectAssetsByProduct = createSelector(
  [selectList('assets')],
  assets => {
    const byProduct = {};
    for (const asset of sortBy(assets, 'createdAt', 'name'))
      (byProduct[asset.productId] ??= []).push(asset);
    return byProduct;
  },
);
