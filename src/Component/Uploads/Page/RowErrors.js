import Papa from 'papaparse';
import { Fragment, useState } from 'react';
import Pager from '../../../Content/Pager';
import Section from '../../../Content/Section';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import { Divider, Row } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useServices } from '../../../Hooks/useServices.js';
import { toastFailure } from '../../../Control/Overlay/toast';

const PAGE_SIZE = 10;

export default function RowErrors({ errors }) {
  const format = useFormat();
  const [wanted, setPage] = useState(0);
  const page = Math.min(wanted, Math.ceil(errors.length / PAGE_SIZE) - 1);
  const { device } = useServices();
  const save = () => {
    const data = errors.map(({ row, message }) => [row, message]);
    const csv = Papa.unparse(
      { fields: ['Row', 'Error'], data },
      { escapeFormulae: true },
    );
    device.files.saveText('row-errors.csv', csv).catch(toastFailure);
  };
  return (
    <Section title="Row errors" detail={format.number(errors.length)}>
      <Card>
        {errors
          .slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)
          .map(({ row, message }, index) => (
            <Fragment key={row}>
              {index > 0 && <Divider />}
              <Row>
                <Pill tone="danger" label={`Row ${row}`} />
                <Text grow>{message}</Text>
              </Row>
            </Fragment>
          ))}
      </Card>
      <Pager
        page={page}
        pageSize={PAGE_SIZE}
        count={errors.length}
        onPage={setPage}
      />
      {errors.length > PAGE_SIZE && (
        <Row>
          <Button
            variant="text"
            icon="download"
            title="Save all errors as CSV"
            onPress={save}
          />
        </Row>
      )}
    </Section>
  );
}
