import * as z from 'zod';
import { exportUrl } from '../../../API/TargetsAPI.js';
import FormSheet from '../../../Content/FormSheet';
import FormField from '../../../Control/Form/FormField';
import Segmented from '../../../Control/Tabs/Segmented';
import { toastFailure } from '../../../Control/Overlay/toast';
import { useServices } from '../../../Hooks/useServices.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { yearLabel } from '../choices';

const LAYOUTS = [
  { value: 'across', label: 'Months across' },
  { value: 'long', label: 'A row per month' },
];
const HINTS = {
  across: 'Quantities only, with blank rows to fill in.',
  long: 'The targets that are set, with quantity and value.',
};
const schema = z.object({ layout: z.string(), all: z.boolean() });

export default function ExportSheet({ view, onClose }) {
  const { api, device } = useServices();
  const year = yearLabel(view.months[0]);
  const form = useSubmit({
    schema,
    defaultValues: { layout: 'across', all: true },
    onValid({ layout, all }) {
      const url = exportUrl(api, {
        layout,
        by: view.owner,
        from: view.months[0],
        to: view.months.at(-1),
        ...(!all && { [`${view.by}Id`]: view.id }),
      });
      // On iOS the system's dialog would open under the sheet.
      onClose();
      api
        .authorized(headers =>
          device.files.saveDownload({
            url,
            headers,
            name: `Targets ${year.replace('–', '-')}.csv`,
          }),
        )
        .catch(toastFailure);
    },
  });
  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title={`Export ${year} by ${view.owner}`}
      subtitle="Edit the file in a spreadsheet, then upload it again."
      saveLabel="Download"
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="all"
        as={Segmented}
        label="Targets of"
        options={[
          { value: true, label: 'The company' },
          { value: false, label: `This ${view.by}` },
        ]}
      />
      <FormField
        control={form.control}
        name="layout"
        as={Segmented}
        label="Layout"
        options={LAYOUTS}
        hint={HINTS[form.watch('layout')]}
      />
    </FormSheet>
  );
}
