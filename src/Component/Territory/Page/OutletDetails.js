// The cards of an outlet's optional fields. Each is left out while it has nothing to show.
import { useNavigation } from '@react-navigation/native';
import { countedVisits } from '../../../../domain/outlets/outlets.js';
import { daysText, hoursText } from '../../../../domain/outlets/sittings.js';
import { productLabel } from '../../../../domain/values/labels.js';
import Facts from '../../../Content/Facts';
import Chip from '../../../Control/Button/Chip';
import Card from '../../../Control/Display/Card';
import { Row } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { registrationLabel, TYPE_ICONS } from '../words';

function FactsCard({ title, facts }) {
  const rows = Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => ({ label, value }));
  return (
    rows.length > 0 && (
      <Card title={title}>
        <Facts rows={rows} />
      </Card>
    )
  );
}

export function Visiting({ outlet, links, products }) {
  const format = useFormat();
  const visits = outlet.visitsPerMonth ?? null;
  const waits = countedVisits(outlet, useToday()) !== visits;
  return (
    <FactsCard
      title="Visiting"
      facts={{
        Days: daysText(outlet.visitDays),
        Hours: hoursText(outlet.visitHours),
        Hospital: outlet.hospital,
        Address: outlet.address,
        'Also sits in': links.areas.join(', '),
        'Visits a month': waits
          ? `${visits ?? 'The norm'} from ${format.shortDate(outlet.visitsFrom)}`
          : visits?.toString(),
        'Focus products': outlet.focusProductIds
          ?.map(id => productLabel(products, id))
          .join(', '),
      }}
    />
  );
}

export function Profile({ outlet, links }) {
  const format = useFormat();
  return (
    <FactsCard
      title="Profile"
      facts={{
        Qualification: outlet.qualification,
        [registrationLabel(outlet.type === 'doctor')]: outlet.registrationNo,
        'E-mail': outlet.email,
        Birthday: outlet.birthday && format.birthday(outlet.birthday),
        'Also serves': links.territories?.join(', '),
      }}
    />
  );
}

export function LinkedOutlets({ outlet, links }) {
  const navigation = useNavigation();
  return (
    links.outlets.length > 0 && (
      <Card title={outlet.type === 'doctor' ? 'Usual chemists' : 'Its doctors'}>
        <Row wrap gap={0}>
          {links.outlets.map(({ id, type, name }) => (
            <Chip
              key={id}
              icon={TYPE_ICONS[type]}
              label={name}
              onPress={() => navigation.push('Outlet', { outletId: id })}
            />
          ))}
        </Row>
      </Card>
    )
  );
}
