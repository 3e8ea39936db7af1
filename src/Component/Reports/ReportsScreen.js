import groupBy from 'lodash/groupBy.js';
import { addMonths, monthOf, monthStart } from '../../../domain/dates/dates.js';
import { listReports } from '../../API/ReportAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Section from '../../Content/Section';
import Card from '../../Control/Display/Card';
import Icon from '../../Control/Display/Icon';
import IconTile from '../../Control/Display/IconTile';
import { Grid, Row, Stack } from '../../Control/Layout/Layout';
import Text from '../../Control/Display/Text';
import { useToday } from '../../Hooks/useRecords.js';
import { useQuery } from '../../Hooks/useServer.js';
import { reportLink, useOpenLink } from './useOpenLink';
import { REPORT_ICONS } from './words';

function ReportCard({ name, title, summary, opensOnMonths }) {
  const open = useOpenLink();
  const today = useToday();
  const period = opensOnMonths && {
    from: monthStart(addMonths(monthOf(today), 1 - opensOnMonths)),
    to: today,
  };
  return (
    <Card fill onPress={() => open(reportLink(name, period))}>
      <Row gap="md">
        <IconTile icon={REPORT_ICONS[name] ?? 'chart-box-outline'} />
        <Stack grow gap={2}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail">{summary}</Text>
        </Stack>
        <Icon name="chevron-right" size={20} />
      </Row>
    </Card>
  );
}

export default function ReportsScreen() {
  const catalogue = useQuery(listReports);
  return (
    <Screen title="Reports">
      <Loadable {...catalogue}>
        {reports =>
          Object.entries(groupBy(reports, 'section')).map(
            ([section, entries]) => (
              <Section key={section} title={section}>
                <Grid min={420} gap="sm">
                  {entries.map(report => (
                    <ReportCard key={report.name} {...report} />
                  ))}
                </Grid>
              </Section>
            ),
          )
        }
      </Loadable>
    </Screen>
  );
}
