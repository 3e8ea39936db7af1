import { saveTemplate } from '../../../API/UploadsAPI.js';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import { Grid, Row, Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { toastFailure } from '../../../Control/Overlay/toast';
import { useServices } from '../../../Hooks/useServices.js';

export default function ColumnGuide({ entity, label, summary, columns }) {
  const { api, device } = useServices();
  const download = () =>
    saveTemplate(api, device.files, entity).catch(toastFailure);

  return (
    <Card
      title={`Columns for ${label.toLowerCase()}`}
      action={
        <Button
          variant="text"
          icon="download"
          title="Template"
          label={`Template for ${label.toLowerCase()}`}
          onPress={download}
        />
      }
    >
      <Text>{summary}</Text>
      <Grid min={280} gap="lg">
        {columns.map(column => (
          <Stack key={column.key} gap={2}>
            <Row gap="sm">
              <Text variant="strong">{column.label}</Text>
              {column.required && <Pill tone="brand" label="Required" />}
            </Row>
            <Text variant="detail">{column.help}</Text>
          </Stack>
        ))}
      </Grid>
      <Text variant="detail">
        Choose an Excel workbook or a CSV file, as your office keeps it. A
        preview shows how each column is read before anything is stored, and
        blank cells erase nothing.
      </Text>
    </Card>
  );
}
