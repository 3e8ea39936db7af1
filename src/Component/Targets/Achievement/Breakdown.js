import { useState } from 'react';
import { runReport } from '../../../API/ReportAPI.js';
import DataTable from '../../../Content/DataTable';
import Loadable from '../../../Content/Loadable';
import Empty from '../../../Control/Display/Empty';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useQuery } from '../../../Hooks/useServer.js';
import { useWide } from '../../../Themes/theme';
import achievementColumns from './columns';

export const REPORT = 'target-achievement';
const PAGE_SIZE = 50;

export default function Breakdown({ scope, by, onRow }) {
  const format = useFormat();
  const wide = useWide();
  const [page, setPage] = useState(0);
  const [sort, setSort] = useState(
    by === 'month'
      ? { key: 'month' }
      : { key: 'achievementPct', descending: true },
  );
  const query = useQuery(runReport, [
    REPORT,
    {
      ...scope,
      by,
      sort: sort.key,
      descending: sort.descending || undefined,
      limit: PAGE_SIZE,
      offset: page * PAGE_SIZE,
    },
  ]);
  return (
    <Loadable {...query} data={query.data ?? query.previous}>
      {({ rows, totals, count }) => (
        <DataTable
          label="Achievement"
          columns={achievementColumns(by, format, wide)}
          {...{ rows, totals, count, page, sort }}
          pageSize={PAGE_SIZE}
          onPage={setPage}
          onSort={next => {
            setSort(next);
            setPage(0);
          }}
          onRowPress={onRow}
          empty={
            <Empty
              icon="bullseye-arrow"
              title="No targets or sales in this period"
              message="Choose another month."
            />
          }
        />
      )}
    </Loadable>
  );
}
