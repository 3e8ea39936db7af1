// The fields of the first release, in the order in which its digests hashed them. Never change these.
// Any other field is one that some phone does not know.
const FIRST_FIELDS = {
  outlets:
    'type name routeAreaId speciality visitClass phone notes retired retiredReason id rev',
  dayTemplates: 'id rev weekday routeAreaIds',
  tourPlans: 'id rev month state days deleted',
  'tourPlans.days': 'date workType routeAreaIds',
  leaves: 'from to reason id rev deleted',
  dcrs: 'id date state km remarks closedAt unlockCount areaIds plannedOutletIds',
  calls:
    'id rev dcrId outletId time outcome reason jointWithManager notes nextObjective stockistId productsDetailed samples orders rcpa detailViews deleted',
  'calls.samples': 'productId qty',
  'calls.orders': 'productId qty',
  'calls.rcpa': 'doctorId ownProductId ownQty competitorName competitorQty',
  'calls.detailViews': 'assetId seconds',
  unlockRequests: 'id rev date reason',
  expenses: 'date amount note id rev kind deleted',
  sales:
    'id rev kind month productId fromOutletId toOutletId qty value deleted',
  statements: 'id rev month state',
};

// `path` is a kind's name, or `kind.list` for the lines of a list.
export const firstFields = path => FIRST_FIELDS[path]?.split(' ') ?? [];

// The names of a kind's stored fields that were added since, and that an edit keeps by leaving them out.
export const addedFields = ({ entity, fields }) =>
  Object.keys(fields).filter(
    name =>
      fields[name].type &&
      !fields[name].resetIfLeftOut &&
      !firstFields(entity).includes(name),
  );
