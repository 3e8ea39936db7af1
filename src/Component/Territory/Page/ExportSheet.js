import { XLSX_TYPE } from '../../../../domain/values/mediaTypes.js';
import ListRow from '../../../Control/List/ListRow';
import Sheet from '../../../Control/Overlay/Sheet';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useServices } from '../../../Hooks/useServices.js';
import { TABS } from '../words';

const FILES = [
  {
    extension: 'xlsx',
    type: XLSX_TYPE,
    title: 'Excel workbook',
    icon: 'file-excel-outline',
  },
  {
    extension: 'csv',
    type: 'text/csv',
    title: 'CSV file',
    icon: 'file-delimited-outline',
  },
];

export default function ExportSheet({ query, count, onClose }) {
  const { api, device } = useServices();
  const format = useFormat();
  const { label, one } = TABS[query.tab];

  function save({ extension, type }) {
    const url = api.urlOf('/outlets', { ...query, format: extension });
    const name = `${label}.${extension}`;
    // On iOS the system's dialog would open under the sheet.
    onClose();
    api
      .authorized(headers =>
        device.files.saveDownload({ name, type, url, headers }),
      )
      .then(saved => saved && toast(`${label} exported`), toastFailure);
  }

  return (
    <Sheet
      title={`Export ${count === undefined ? `${one}s` : format.count(count, one)}`}
      subtitle="An admin can upload the file again after editing it."
      onClose={onClose}
    >
      {FILES.map(file => (
        <ListRow
          key={file.extension}
          icon={file.icon}
          title={file.title}
          onPress={() => save(file)}
        />
      ))}
    </Sheet>
  );
}
