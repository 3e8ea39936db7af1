import Button from '../../../Control/Button/Button';
import Text from '../../../Control/Display/Text';
import { Row } from '../../../Control/Layout/Layout';
import { canPrint } from '../../../Core/print';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { useExport } from '../useExport';

const NO_PRINT = { print: 'hide' };

function ExportButton({ report, query, format, name }) {
  const { save, saving } = useExport(report, { ...query, format });
  return (
    <Button
      variant="secondary"
      icon="download"
      title={useWide() ? `Export ${name}` : name}
      aria-label={`Export ${name}`}
      busy={saving}
      onPress={save}
    />
  );
}

export default function Actions({ report, query, printer, children }) {
  const format = useFormat();
  const wide = useWide();
  return (
    <Row dataSet={NO_PRINT}>
      <Text heading variant="strong" grow>
        {format.count(report.count, 'row')}
      </Text>
      {children}
      {canPrint && wide && (
        <Button
          variant="text"
          icon="printer-outline"
          title="Print"
          busy={printer.busy}
          onPress={printer.start}
        />
      )}
      <ExportButton {...{ report, query }} format="csv" name="CSV" />
      <ExportButton {...{ report, query }} format="xlsx" name="Excel" />
    </Row>
  );
}
