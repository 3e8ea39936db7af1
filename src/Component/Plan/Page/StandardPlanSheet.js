import range from 'lodash/range.js';
import { useDispatch, useSelector } from 'react-redux';
import * as z from 'zod';
import dayTemplates from '../../../../domain/records/dayTemplates.js';
import Facts from '../../../Content/Facts';
import FormSheet from '../../../Content/FormSheet';
import ChipGroup from '../../../Control/Button/ChipGroup';
import FormField from '../../../Control/Form/FormField';
import { toast } from '../../../Control/Overlay/toast';
import {
  copyStandardPlan,
  saveStandardPlan,
} from '../../../Controller/PlanController.js';
import { weekdayName } from '../../../Core/format.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import {
  selectAreaOptions,
  selectStandardWeek,
} from '../../../Redux/planSelectors.js';

const WEEKDAYS = range(1, 8);
const schema = z.object({
  week: z.array(dayTemplates.fields.routeAreaIds.rule),
});

// With a month in `copyInto`, saving also fills that month's empty days.
export default function StandardPlanSheet({ copyInto, onClose }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const areas = useSelector(selectAreaOptions);
  const { templates, weeklyOff } = useSelector(selectStandardWeek);
  const form = useSubmit({
    schema,
    defaultValues: {
      week: WEEKDAYS.map(
        weekday =>
          templates.find(each => each.weekday === weekday)?.routeAreaIds ?? [],
      ),
    },
    async onValid({ week }) {
      await dispatch(saveStandardPlan(week));
      const filled = copyInto && (await dispatch(copyStandardPlan(copyInto)));
      onClose();
      if (!copyInto) toast('Standard plan saved');
      else if (filled) toast(`${format.count(filled, 'day')} filled in`);
      else
        toast('The standard plan has no areas for the empty days', {
          tone: 'warning',
        });
    },
  });

  return (
    <FormSheet
      form={form}
      title="Standard plan"
      subtitle={
        copyInto
          ? `Your usual areas on each weekday. The copy fills the empty days of ${format.month(copyInto)}, with off days and holidays.`
          : 'Your usual areas on each weekday, to copy into a month.'
      }
      saveLabel={copyInto ? 'Save and copy' : 'Save'}
      onClose={onClose}
    >
      {WEEKDAYS.map(weekday =>
        weeklyOff.includes(weekday) ? (
          <Facts
            key={weekday}
            rows={[{ label: weekdayName(weekday), value: 'Weekly off' }]}
          />
        ) : (
          <FormField
            key={weekday}
            control={form.control}
            name={`week.${weekday - 1}`}
            as={ChipGroup}
            multiple
            label={weekdayName(weekday)}
            options={areas}
          />
        ),
      )}
    </FormSheet>
  );
}
