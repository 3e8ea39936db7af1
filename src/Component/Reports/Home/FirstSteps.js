import Card from '../../../Control/Display/Card';
import Empty from '../../../Control/Display/Empty';
import ListRow from '../../../Control/List/ListRow';
import Section from '../../../Content/Section';
import { useOpenLink } from '../useOpenLink';

const STEPS = [
  {
    screen: 'Settings',
    icon: 'cog-outline',
    title: 'Check the time zone and currency',
    detail: 'With the company’s name, off days and holidays',
  },
  {
    screen: 'Territories',
    icon: 'map-outline',
    title: 'Draw up territories',
    detail: 'Each has a headquarters and its route areas',
    list: 'territories',
  },
  {
    screen: 'Products',
    icon: 'pill',
    title: 'List what you sell',
    detail: 'Reps detail, sample and book orders for these',
    list: 'products',
  },
  {
    screen: 'Upload',
    icon: 'file-upload-outline',
    title: 'Bring in doctors, chemists and stockists',
    detail: 'From Excel or CSV files. Reps can add their own too',
  },
  {
    screen: 'Allowances',
    icon: 'wallet-outline',
    title: 'Set the daily and travel rates',
    detail: 'Closed days are paid at these',
  },
  {
    screen: 'Users',
    icon: 'account-plus-outline',
    title: 'Bring in your reps and managers',
    detail: 'From a staff list, or one by one',
  },
];

// In place of the figures, while there is no rep to report on.
export default function FirstSteps({ role, directory }) {
  const open = useOpenLink();
  if (role !== 'admin') {
    return (
      <Card>
        <Empty
          icon="account-group-outline"
          title="Your team has no reps yet"
          message="An admin puts reps in your team. Their calls, coverage and sales then show here."
        />
      </Card>
    );
  }
  return (
    <Section title="Set up your company">
      {STEPS.map(({ screen, list, ...step }) => (
        <ListRow
          key={screen}
          {...step}
          pills={[
            directory?.[list]?.length > 0 && {
              label: 'Done',
              tone: 'success',
              icon: 'check',
            },
          ]}
          onPress={() => open({ screen })}
        />
      ))}
    </Section>
  );
}
