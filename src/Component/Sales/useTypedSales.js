import omit from 'lodash/omit.js';
import { useState } from 'react';

const keyOf = ({ fromOutletId, toOutletId }) =>
  [fromOutletId, toOutletId].join();

// What was typed and not yet saved, as a sheet {parties, lines} for each seller and buyer.
export default function useTypedSales(parties) {
  const [sheets, setSheets] = useState({});
  const key = keyOf(parties);
  const change = edit =>
    setSheets(all => ({
      ...all,
      [key]: { parties, lines: edit(all[key]?.lines) },
    }));
  return {
    sheets: Object.values(sheets),
    others: Object.values(omit(sheets, [key])),
    typed: sheets[key]?.lines ?? {},
    type: (productId, line) =>
      change(lines => ({ ...lines, [productId]: line })),
    forget: sheet => setSheets(all => omit(all, [keyOf(sheet.parties)])),
    // Figures typed before a stockist was chosen belong to the first one chosen.
    handOver: next =>
      setSheets(all =>
        all[key] ? { [keyOf(next)]: { ...all[key], parties: next } } : all,
      ),
  };
}
