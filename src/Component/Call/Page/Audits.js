import { useFieldArray, useFormContext } from 'react-hook-form';
import { useStore } from 'react-redux';
import { linkedOutlets } from '../../../../domain/outlets/territory';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import { selectList } from '../../../Redux/selectors';
import Audit from '../Items/Audit';

export default function Audits({ outlet, visits, products }) {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'audits' });
  const store = useStore();

  // The chemist's own doctors come first, each with their focus product. Otherwise a doctor is often
  // audited for several products, and a chemist for the doctor of last time.
  function suggestion() {
    const audits = getValues('audits');
    const earlier = visits.flatMap(visit => visit.rcpa ?? []);
    const doctor = linkedOutlets(
      outlet,
      selectList('outlets')(store.getState()),
    ).find(({ id }) => !audits.some(audit => audit.doctorId === id));
    if (!doctor)
      return audits.length
        ? { ...audits[audits.length - 1], ownProductId: null }
        : earlier[0];
    const ownProductId =
      doctor.focusProductIds?.find(id =>
        products.some(one => one.id === id && one.active),
      ) ?? earlier.find(line => line.doctorId === doctor.id)?.ownProductId;
    return { doctorId: doctor.id, doctorName: doctor.name, ownProductId };
  }

  const add = () => {
    const {
      doctorId = null,
      doctorName,
      ownProductId = null,
    } = suggestion() ?? {};
    append(
      {
        doctorId,
        doctorName,
        ownProductId,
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
          chemist={outlet}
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
