import { addMonths } from '../../../../domain/dates/dates.js';
import { CopyFields, ShareFields } from './Fields';

const shareOut = ({ view }) => ({
  productId: view.by === 'product' ? view.id : '',
  month: view.months[0],
  span: 12,
  qty: '',
  basis: 'even',
});
const ownerInView = ({ view }) => (view.by === 'product' ? [] : [view.id]);

// Each tool opens on what the grid shows.
export const TOOLS = {
  copy: {
    title: 'Copy targets',
    subtitle: 'From another month, year, rep or territory, with growth',
    Fields: CopyFields,
    defaults({ view, hasTargets, owner }) {
      const [month] = view.months;
      const fromOne = view.by !== 'product' && hasTargets;
      return {
        span: 12,
        month,
        sourceMonth: fromOne ? month : addMonths(month, -12),
        [owner.source]: fromOne ? view.id : '',
        [owner.ids]: fromOne ? [] : ownerInView({ view }),
        productIds: view.by === 'product' ? [view.id] : [],
        growthPct: '',
        keepUnitValues: false,
        onlyBlanks: false,
      };
    },
  },
  spread: {
    title: 'Spread a yearly figure',
    subtitle: 'Over twelve months, for each one chosen',
    Fields: ShareFields,
    defaults: context => ({
      ...shareOut(context),
      [context.owner.ids]: ownerInView(context),
    }),
  },
  split: {
    title: 'Split a team’s figure',
    subtitle: 'Evenly or by past sales',
    Fields: ShareFields,
    defaults: context => ({ ...shareOut(context), [context.owner.ids]: [] }),
  },
};
