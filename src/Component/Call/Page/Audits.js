import { useFieldArray, useFormContext } from 'react-hook-form';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import Audit from '../Items/Audit';

export default function Audits({ outlet, visits, products }) {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'audits' });

  // A doctor is often audited for several products, and a chemist for the doctor of last time.
  const add = () => {
    const before = getValues('audits')[fields.length - 1];
    const last = visits.find(visit => visit.rcpa?.length)?.rcpa[0];
    append(
      {
        doctorId: (before ?? last)?.doctorId ?? null,
        doctorName: (before ?? last)?.doctorName,
        ownProductId: (!before && last?.ownProductId) || null,
        ownQty: 0,
        competitors: [],
      },
      { shouldFocus: false },
    );
  };

  return (
    <Card
      title="Prescription audit"
      subtitle={
        !fields.length && 'What a doctor prescribes: ours against competitors.'
      }
    >
      {fields.map((field, index) => (
        <Audit
          key={field.id}
          name={`audits.${index}`}
          number={index + 1}
          areaId={outlet.routeAreaId}
          products={products}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        title={fields.length ? 'Add another audit' : 'Add an audit'}
        onPress={add}
      />
    </Card>
  );
}
