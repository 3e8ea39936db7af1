import uniq from 'lodash/uniq.js';
import { useWatch } from 'react-hook-form';
import { isSold } from '../../../../domain/calls/samples.js';
import { isStockist } from '../../../../domain/outlets/outlets.js';
import { DAY_NAMES } from '../../../../domain/outlets/sittings.js';
import {
  listedLabels,
  productLabel,
} from '../../../../domain/values/labels.js';
import { sortByName } from '../../../../domain/values/search.js';
import ChipGroup from '../../../Control/Button/ChipGroup';
import FormField from '../../../Control/Form/FormField';
import PickerField from '../../../Control/Form/PickerField';
import BirthdayField from '../Items/BirthdayField';
import FormSection from '../Items/FormSection';
import HoursField from '../Items/HoursField';
import { joined, registrationLabel, sittingsOf } from '../words';
import SuggestingField from './SuggestingField';

const WEEKDAYS = DAY_NAMES.map((label, index) => ({ value: index + 1, label }));

function Several(props) {
  return <FormField as={PickerField} multiple placeholder="None" {...props} />;
}

function Visiting({ isDoctor, otherAreas, countsLater }) {
  const [visitDays, visitHours] = useWatch({
    name: ['visitDays', 'visitHours'],
  });
  return (
    <FormSection
      icon="calendar-clock-outline"
      title="When to visit"
      detail={
        sittingsOf({ visitDays, visitHours }) || 'Days, hours and how often'
      }
      fields={['visitDays', 'visitHours', 'visitsPerMonth', 'otherAreaIds']}
    >
      <FormField
        name="visitDays"
        as={ChipGroup}
        multiple
        label={isDoctor ? 'Sitting days' : 'Days'}
        hint="Leave them all off if any day will do."
        options={WEEKDAYS}
      />
      <FormField name="visitHours" as={HoursField} label="Hours" />
      <FormField
        name="visitsPerMonth"
        label="Visits a month"
        keypad="number"
        hint={`Leave it blank to follow the norm.${countsLater ? ' A change counts from next month.' : ''}`}
      />
      {isDoctor && (
        <Several
          name="otherAreaIds"
          label="Also sits in"
          options={otherAreas}
        />
      )}
    </FormSection>
  );
}

function Profile({ isDoctor, neighbours }) {
  const given = useWatch({ name: ['hospital', 'address'] });
  return (
    <FormSection
      icon="card-account-details-outline"
      title="Profile"
      detail={joined(given) || 'Address, e-mail, birthday and more'}
      fields={[
        'hospital',
        'address',
        'qualification',
        'registrationNo',
        'email',
        'birthday',
      ]}
    >
      <FormField
        name="hospital"
        as={SuggestingField}
        label="Hospital"
        inUse={uniq(neighbours.map(one => one.hospital).filter(Boolean))}
      />
      <FormField name="address" label="Address" multiline />
      {isDoctor && (
        <FormField
          name="qualification"
          label="Qualification"
          autoCapitalize="characters"
        />
      )}
      <FormField
        name="registrationNo"
        label={registrationLabel(isDoctor)}
        autoCapitalize="characters"
      />
      <FormField name="email" label="E-mail" keypad="email" />
      <FormField name="birthday" as={BirthdayField} label="Birthday" />
    </FormSection>
  );
}

function Business({ type, products, neighbours, otherTerritories }) {
  const [productIds, chemistIds] = useWatch({
    name: ['focusProductIds', 'chemistIds'],
  });
  const offered = products.filter(
    one => (one.active && isSold(one)) || productIds?.includes(one.id),
  );
  const chemists = neighbours.filter(
    one =>
      one.type === 'chemist' && (!one.retired || chemistIds?.includes(one.id)),
  );
  const labels = listedLabels(chemists);
  const serves = isStockist(type) && Boolean(otherTerritories);
  const also = type === 'doctor' ? 'chemists' : serves && 'territories';
  return (
    <FormSection
      icon="pill"
      title={also ? `Products and ${also}` : 'Products'}
      detail={
        productIds?.map(id => productLabel(products, id)).join(', ') ||
        'What to promote here'
      }
      fields={['focusProductIds', 'chemistIds', 'otherTerritoryIds']}
    >
      <Several
        name="focusProductIds"
        label="Focus products"
        hint="They come first in each call, in the order that you tick them."
        options={sortByName(offered).map(({ id }) => ({
          value: id,
          label: productLabel(products, id),
        }))}
      />
      {type === 'doctor' && (
        <Several
          name="chemistIds"
          label="Usual chemists"
          hint="The doctor comes first in their prescription audits."
          options={chemists.map(({ id, areaName }) => ({
            value: id,
            label: labels.get(id),
            detail: areaName,
          }))}
        />
      )}
      {serves && (
        <Several
          name="otherTerritoryIds"
          label="Also serves"
          hint="Reps there can name this stockist in orders and sales."
          options={otherTerritories}
        />
      )}
    </FormSection>
  );
}

// The outlet form's optional fields. Only an admin has `territories`.
export default function MoreFields({
  areas,
  outlets,
  products,
  territories,
  countsLater,
}) {
  const [type, areaId] = useWatch({ name: ['type', 'routeAreaId'] });
  const isDoctor = type === 'doctor';
  const territoryId = areas.find(area => area.value === areaId)?.territoryId;
  const otherAreas = areas.filter(
    area => area.territoryId === territoryId && area.value !== areaId,
  );
  const neighbours = sortByName(
    outlets.filter(one => one.territoryId === territoryId),
    one => one.routeAreaId !== areaId,
  );
  const otherTerritories = territories
    ?.filter(({ id }) => id !== territoryId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Visiting {...{ isDoctor, otherAreas, countsLater }} />
      <Profile {...{ isDoctor, neighbours }} />
      <Business {...{ type, products, neighbours, otherTerritories }} />
    </>
  );
}
