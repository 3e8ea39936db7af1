import Button from '../../../Control/Button/Button';
import ListRow from '../../../Control/List/ListRow';
import Sheet from '../../../Control/Overlay/Sheet';
import { joined, kindOf, TYPE_ICONS } from '../words';

export default function DuplicatesSheet({ found, onChoose, onSave }) {
  const close = () => onChoose(null);
  return (
    <Sheet
      title="Already on the list?"
      subtitle="If it is one of these, choose it instead."
      onClose={close}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            title="Keep editing"
            onPress={close}
          />
          <Button grow title="Save anyway" onPress={onSave} />
        </>
      }
    >
      {found.map(outlet => (
        <ListRow
          key={outlet.id}
          icon={TYPE_ICONS[outlet.type]}
          title={outlet.name}
          detail={joined([kindOf(outlet), outlet.areaName, outlet.phone])}
          pills={[
            {
              label: outlet.samePhone ? 'Same phone' : 'Similar name',
              tone: 'warning',
            },
            outlet.retired && { label: 'Retired' },
          ]}
          onPress={() => onChoose(outlet.id)}
        />
      ))}
    </Sheet>
  );
}
