import Section from '../../../Content/Section';
import IconButton from '../../../Control/Button/IconButton';
import ListRow from '../../../Control/List/ListRow';
import { toastFailure } from '../../../Control/Overlay/toast';
import { dial } from '../../../Core/dial';
import { joined, kindOf, TYPE_ICONS } from '../words';

export default function SharedStockists({ stockists }) {
  return (
    <Section title="From other territories" detail={stockists.length}>
      {stockists.map(stockist => (
        <ListRow
          key={stockist.id}
          icon={TYPE_ICONS[stockist.type]}
          title={stockist.name}
          detail={joined([
            kindOf(stockist),
            `${stockist.address ?? stockist.areaName}, ${stockist.territoryName}`,
            stockist.phone,
          ])}
          trailing={
            stockist.phone && (
              <IconButton
                tinted
                icon="phone-outline"
                label={`Phone ${stockist.name}`}
                onPress={() => dial(stockist.phone).catch(toastFailure)}
              />
            )
          }
        />
      ))}
    </Section>
  );
}
