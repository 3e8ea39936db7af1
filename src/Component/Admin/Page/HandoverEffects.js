import difference from 'lodash/difference.js';
import { isLaterRequest } from '../../../../domain/accounts/handover.js';
import { productLabel } from '../../../../domain/values/labels.js';
import ChipGroup from '../../../Control/Button/ChipGroup';
import Text from '../../../Control/Display/Text';
import FormField from '../../../Control/Form/FormField';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { Divider, Stack } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { KINDS } from '../../Approvals/kinds';

const Effect = ({ title, text, children }) => (
  <>
    <Divider />
    <Stack gap="xs">
      <Text bold>{title}</Text>
      <Text variant="detail">{text}</Text>
      {children}
    </Stack>
  </>
);

function describeTargets(rep, successor, givenUp) {
  if (!givenUp.length) return 'They stay as they are.';
  const remaining = successor
    ? `go to ${successor.name} from the month of taking over`
    : 'stay with it until a rep takes over';
  const kept =
    givenUp.length < rep.territoryIds.length
      ? 'Earlier months, and targets that were set by rep,'
      : 'Earlier months';
  return `The territory’s remaining targets ${remaining}. ${kept} stay with ${rep.name}.`;
}

// What a handover does with each thing that the rep holds.
export default function HandoverEffects({
  control,
  values,
  rep,
  successor,
  directory,
  stock,
  requests,
}) {
  const { territories, products, today } = directory;
  const format = useFormat();
  const givenUp = difference(
    rep.territoryIds,
    values.reason === 'moves' ? values.territoryIds : [],
  );
  const names = territories
    .filter(({ id }) => givenUp.includes(id))
    .map(({ name }) => name)
    .join(', ');
  const fate = successor
    ? `${successor.name} takes over, with the outlets and their history.`
    : 'vacant until a rep takes over.';
  const inHand = stock.map(
    ({ productId, qty }) =>
      `${format.number(qty)} × ${productLabel(products, productId)}`,
  );
  const stockOptions = [
    successor && { value: 'successor', label: 'To the successor' },
    { value: 'office', label: 'Back to the office' },
    { value: 'rep', label: 'Stay with the rep' },
  ].filter(Boolean);
  const later = requests.filter(one => isLaterRequest(one, values, today));
  const staying = difference(requests, values.rejectLater ? later : []);
  const listed = some =>
    some
      .map(
        one =>
          `${KINDS[one.kind].name}, ${KINDS[one.kind].period(one, format)}`,
      )
      .join('; ');

  return (
    <>
      <Effect
        title="Territories"
        text={names ? `${names}: ${fate}` : 'None is given up.'}
      />
      <Effect title="Samples in hand" text={inHand.join(', ') || 'None.'}>
        {(stock.length > 0 || values.stockTo !== 'rep') && (
          <FormField
            control={control}
            name="stockTo"
            as={ChipGroup}
            hideLabel
            label="Samples in hand"
            options={stockOptions}
          />
        )}
      </Effect>
      <Effect title="Targets" text={describeTargets(rep, successor, givenUp)} />
      <Effect
        title="Waiting requests"
        text={
          staying.length
            ? `Still to decide under Approvals: ${listed(staying)}.`
            : 'None is left to decide.'
        }
      >
        {later.length > 0 && (
          <FormField
            control={control}
            name="rejectLater"
            as={SwitchRow}
            label="Reject requests for later days"
            hint={listed(later)}
          />
        )}
      </Effect>
    </>
  );
}
