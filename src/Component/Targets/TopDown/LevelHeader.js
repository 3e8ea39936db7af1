import Button from '../../../Control/Button/Button';
import firstFew from '../../../Control/Display/firstFew';
import Icon from '../../../Control/Display/Icon';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { Row } from '../../../Control/Layout/Layout';

const listed = items => firstFew(items.map(({ name }) => name));

function levelsAbove(level, nodes) {
  const parent = nodes.find(node => node.children?.includes(level));
  return parent ? [...levelsAbove(parent, nodes), parent] : [];
}

// What gets no share, and the way back up from the level in view.
export default function LevelHeader({ level, plan, choices, show }) {
  const unsold = plan.unsoldIds.map(id => choices.productById[id]);
  const weightless = plan.leaves.filter(
    ({ id, weight, figure }) => !weight && !figure && !plan.entries[id],
  );
  return (
    <>
      {unsold.length > 0 && (
        <Notice
          tone="info"
          message={`No past sales, so no share: ${listed(unsold)}. Their targets stay. Choose them under Products to give them a figure of their own.`}
        />
      )}
      {!plan.bases.includes('sales') && plan.request.productIds.length > 1 && (
        <Notice
          tone="info"
          message="With no past sales, every product gets the same value. Choose fewer under Products to give them a figure of their own."
        />
      )}
      {weightless.length > 0 && (
        <Notice
          tone="warning"
          message={`No ${plan.basis === 'sales' ? 'past sales' : 'listed doctors'}, so no share: ${listed(weightless)}. Type a figure for them, or share in another way.`}
        />
      )}
      <Row wrap gap="xs">
        {levelsAbove(level, plan.nodes).map(({ id, name }) => (
          <Row key={id} gap={0}>
            <Button
              variant="text"
              title={name}
              onPress={() => plan.choose({ levelId: id })}
            />
            <Icon name="chevron-right" tone="muted" />
          </Row>
        ))}
        <Text heading variant="title">
          {level.name}: {show(level.figure)}
        </Text>
      </Row>
    </>
  );
}
