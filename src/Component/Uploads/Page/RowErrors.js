import { Fragment, useState } from 'react';
import Pager from '../../../Content/Pager';
import Section from '../../../Content/Section';
import Card from '../../../Control/Card';
import { Divider, Row } from '../../../Control/Layout';
import Pill from '../../../Control/Pill';
import Text from '../../../Control/Text';
import { useFormat } from '../../../Hooks/useFormat.js';

const PAGE_SIZE = 10;

export default function RowErrors({ errors }) {
  const format = useFormat();
  const [wanted, setPage] = useState(0);
  const page = Math.min(wanted, Math.ceil(errors.length / PAGE_SIZE) - 1);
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
    </Section>
  );
}
