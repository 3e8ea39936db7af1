import { Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Sheet from '../../../Control/Overlay/Sheet';

export const ACTIONS = [
  {
    name: 'topDown',
    label: 'Top down',
    icon: 'sitemap-outline',
    detail: 'A year’s figure down the hierarchy',
  },
  {
    name: 'copy',
    label: 'Copy',
    icon: 'content-copy',
    detail: 'From another month, year, rep or territory, with growth',
  },
  {
    name: 'spread',
    label: 'Spread',
    icon: 'arrow-expand-horizontal',
    detail: 'A yearly figure over its months',
  },
  {
    name: 'split',
    label: 'Split',
    icon: 'call-split',
    detail: 'A team’s figure among its reps or territories',
  },
  {
    name: 'upload',
    label: 'Upload',
    icon: 'tray-arrow-up',
    detail: 'Targets from a CSV file',
  },
  {
    name: 'export',
    label: 'Export',
    icon: 'tray-arrow-down',
    detail: 'A file to edit and upload again',
  },
  {
    name: 'history',
    label: 'History',
    icon: 'history',
    detail: 'Who changed what',
  },
];

export default function ActionsSheet({ onAction, onClose }) {
  return (
    <Sheet title="Tools" onClose={onClose}>
      <Stack gap={0}>
        {ACTIONS.map(({ name, label, icon, detail }) => (
          <ListRow
            key={name}
            plain
            icon={icon}
            title={label}
            detail={detail}
            onPress={() => onAction(name)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
