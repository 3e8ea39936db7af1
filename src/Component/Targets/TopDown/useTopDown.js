import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { useMemo, useState } from 'react';
import { addMonths } from '../../../../domain/dates/dates.js';
import * as topDown from '../../../../domain/targets/topDown.js';
import { fetchTopDownBases } from '../../../API/TargetsAPI.js';
import { useQuery } from '../../../Hooks/useServer.js';
import { activeOf } from '../choices';

const BASES = ['sales', 'potential', 'even'];
const NOT_LOADED = { owners: [], unitsSold: {} };

function readFigure(text) {
  if (!text.trim()) return {};
  const { data, error } = topDown.typedFigure.safeParse(text);
  return { figure: data, error: error?.issues[0].message };
}

// What the admin has chosen and typed, and the tree of figures that follows from it.
export default function useTopDown(choices, firstMonth) {
  const [chosen, setChosen] = useState({
    from: firstMonth,
    headId: topDown.COMPANY.id,
    productIds: [],
    measure: 'value',
    seasonal: true,
    total: '',
    typed: {},
  });
  const choose = change => setChosen(last => ({ ...last, ...change }));
  const { from, headId, typed } = chosen;
  const period = { from, to: addMonths(choices.yearOf(from), 11) };
  const query = useQuery(fetchTopDownBases, [period]);
  const { owners, unitsSold } = query.data ?? NOT_LOADED;

  const { weights, productIds, ...facts } = useMemo(() => {
    const ids = chosen.productIds.length
      ? chosen.productIds
      : activeOf(choices.products).map(({ value }) => value);
    const root = topDown.hierarchyOf(
      choices.userById[headId] ?? topDown.COMPANY,
      Object.values(choices.userById).filter(({ role }) => role === 'manager'),
      owners,
    );
    const bases = BASES.filter(
      basis =>
        basis === 'even' ||
        topDown.weightOf(root.owners, { basis, productIds: ids }),
    );
    const basis = bases.includes(chosen.basis) ? chosen.basis : bases[0];
    const sharing = topDown.sharingProducts(root.owners, ids);
    const products = sharing.map(id => choices.productById[id]);
    return {
      bases,
      basis,
      productIds: sharing,
      unsoldIds: ids.filter(id => !sharing.includes(id)),
      hasSeason: sharing.some(topDown.seasonFinder(products, unitsSold)),
      weights: topDown.weighed(root, { basis, productIds: ids }),
    };
  }, [choices, owners, unitsSold, headId, chosen.productIds, chosen.basis]);

  const total = readFigure(chosen.total);
  const entries = mapValues(typed, text => ({ text, ...readFigure(text) }));
  const tree = topDown.shareDown(
    weights,
    total.figure ?? 0,
    mapValues(entries, 'figure'),
  );
  const nodes = topDown.nodesOf(tree);
  const leaves = nodes.filter(node => !node.children);
  return {
    ...facts,
    query,
    chosen,
    choose,
    total,
    entries,
    tree,
    nodes,
    leaves,
    // The first level whose parts do not add up, or hold something that is no figure.
    faulty: nodes.find(
      node => node.left || node.children?.some(({ id }) => entries[id]?.error),
    ),
    fix: (id, text) => choose({ typed: { ...typed, [id]: text } }),
    release: id => choose({ typed: omit(typed, id) }),
    request: {
      ...period,
      productIds,
      measure: chosen.measure,
      basis: facts.basis,
      seasonal: chosen.seasonal,
      shares: leaves.map(({ id, figure }) => ({ id, figure })),
    },
  };
}
