import { Fragment, useState } from 'react';
import Button from '../../../Control/Button/Button';
import { useWide } from '../../../Themes/theme';
import { PRINTED_ROWS } from '../usePrint';
import Actions from './Actions';
import Definition from './Definition';
import Headline from './Headline';
import ReportCharts from './ReportCharts';
import ReportTable from './ReportTable';

// A wide screen leads with the table. A phone's table is long, so there and on paper the chart leads.
export default function Results({ report, query, printer, ...paging }) {
  const wide = useWide();
  const [chartFirst, setChartFirst] = useState(false);
  const hasDayGrid = report.columns.some(({ type }) => type === 'days');
  const mayLead = wide && !hasDayGrid && !printer.printed;

  const chart = report.chart && <ReportCharts key="chart" report={report} />;
  const definition = <Definition key="definition" text={report.definition} />;
  const table = (
    <Fragment key="table">
      <Actions {...{ report, query, printer }}>
        {mayLead && chart && (
          <Button
            variant="text"
            icon={chartFirst ? 'table' : 'chart-bar'}
            title={chartFirst ? 'Table first' : 'Chart first'}
            onPress={() => setChartFirst(!chartFirst)}
          />
        )}
      </Actions>
      <ReportTable
        report={report}
        {...paging}
        {...(printer.printed && { page: 0, pageSize: PRINTED_ROWS })}
      />
    </Fragment>
  );
  return (
    <>
      {report.headline && <Headline report={report} />}
      {mayLead && !chartFirst
        ? [table, chart, definition]
        : [definition, chart, table]}
    </>
  );
}
