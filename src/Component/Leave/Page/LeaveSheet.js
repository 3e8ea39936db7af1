import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import leaves from '../../../../domain/records/leaves.js';
import FormSheet from '../../../Content/FormSheet';
import { RequestNotices } from '../../../Content/RequestState';
import Button from '../../../Control/Button/Button';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import { Row } from '../../../Control/Layout/Layout';
import { confirm } from '../../../Control/Overlay/questions';
import { toast } from '../../../Control/Overlay/toast';
import {
  requestLeave,
  withdrawLeave,
} from '../../../Controller/LeaveController.js';
import { useAction } from '../../../Hooks/useAction.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

const WITHDRAWING = {
  title: 'Withdraw this leave request?',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
  danger: true,
};

// `leave` is an undecided request, or the id and dates of a new one.
export default function LeaveSheet({ leave, onClose }) {
  const dispatch = useDispatch();
  const { id, from, to, reason = '', state } = leave;
  const form = useSubmit({
    schema: leaves.form,
    defaultValues: { ...leaves.formValues(leave), from, to, reason },
    async onValid(values) {
      await dispatch(requestLeave({ id, ...values }));
      onClose();
      toast('Leave request submitted');
    },
  });
  const { control, watch, getValues, setValue } = form;
  const firstDay = watch('from');
  const { run } = useAction(({ message }) =>
    form.setError('root', { message }),
  );

  async function withdraw() {
    if ((await confirm(WITHDRAWING)) && (await run(withdrawLeave(id)))) {
      onClose();
      toast('Leave request withdrawn');
    }
  }

  useEffect(() => {
    if (firstDay > getValues('to')) setValue('to', firstDay);
  }, [firstDay, getValues, setValue]);

  return (
    <FormSheet
      form={form}
      title={state ? 'Change leave request' : 'Request leave'}
      saveLabel="Submit"
      onClose={onClose}
    >
      <RequestNotices request={leave} />
      <Row align="flex-start">
        <FormField
          grow
          control={control}
          name="from"
          as={DateField}
          label="First day"
        />
        <FormField
          grow
          control={control}
          name="to"
          as={DateField}
          label="Last day"
        />
      </Row>
      <FormField control={control} name="reason" label="Reason" multiline />
      {state ? (
        <Button
          variant="text"
          tone="danger"
          icon="undo-variant"
          title="Withdraw request"
          onPress={withdraw}
        />
      ) : null}
    </FormSheet>
  );
}
