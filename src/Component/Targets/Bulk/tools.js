import { addMonths } from '../../../../domain/dates/dates.js';
import { CopyFields, ShareFields } from './Fields';

const shareOut = ({ view }) => ({
  productId: view.by === 'product' ? view.id : '',
  month: view.months[0],
  span: 12,
  qty: '',
  basis: 'even',
});
const repInView = ({ view }) => (view.by === 'rep' ? [view.id] : []);

// Each tool opens on what the grid shows.
export const TOOLS = {
  copy: {
    title: 'Copy targets',
    subtitle: 'From another month, year or rep, with growth',
    Fields: CopyFields,
    defaults({ view, hasTargets }) {
      const [month] = view.months;
      const fromRep = view.by === 'rep' && hasTargets;
      return {
        span: 12,
        month,
        sourceMonth: fromRep ? month : addMonths(month, -12),
        sourceRepId: fromRep ? view.id : '',
        repIds: fromRep ? [] : repInView({ view }),
        productIds: view.by === 'product' ? [view.id] : [],
        growthPct: '',
        keepUnitValues: false,
        onlyBlanks: false,
      };
    },
  },
  spread: {
    title: 'Spread a yearly figure',
    subtitle: 'Over twelve months, for each rep chosen',
    Fields: ShareFields,
    defaults: context => ({ ...shareOut(context), repIds: repInView(context) }),
  },
  split: {
    title: 'Split a team’s figure',
    subtitle: 'Among its reps, evenly or by past sales',
    Fields: ShareFields,
    defaults: context => ({ ...shareOut(context), repIds: [] }),
  },
};
