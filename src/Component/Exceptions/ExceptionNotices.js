import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { runReport } from '../../API/ReportAPI.js';
import Touch from '../../Control/Button/Touch';
import Icon from '../../Control/Display/Icon';
import Notice from '../../Control/Display/Notice';
import Spinner from '../../Control/Display/Spinner';
import Text from '../../Control/Display/Text';
import { Row, Stack } from '../../Control/Layout/Layout';
import { useFormat } from '../../Hooks/useFormat.js';
import { useQuery } from '../../Hooks/useServer.js';
import { makeStyles } from '../../Themes/theme';
import { useOpenLink } from '../Reports/useOpenLink';

const Words = ({ title, detail }) => (
  <Stack grow gap={0}>
    <Text variant="label" align="left">
      {title}
    </Text>
    <Text variant="detail" align="left">
      {detail}
    </Text>
  </Stack>
);

// A rep's exceptions on any of `dates`, or nothing. Over several days, each opens its day.
export default function ExceptionNotices({ repId, dates }) {
  const format = useFormat();
  const styles = useStyles();
  const open = useOpenLink();
  const [from, to] = [min(dates), max(dates)];
  const { data, error, reload } = useQuery(runReport, [
    'exceptions',
    { repId, from, to },
  ]);
  const isOneDay = from === to;

  if (!data && error) {
    return (
      <Notice
        tone="warning"
        message="The check for things to look at did not load."
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }
  if (!data)
    return isOneDay ? null : <Spinner small label="Checking the days" />;
  const rows = data.rows.filter(row => dates.includes(row.date));
  if (!rows.length) return null;
  return (
    <Stack role="status" gap="sm" style={styles.box}>
      <Row>
        <Icon name="eye-outline" tone="warning" size={20} />
        <Text bold tone="warning">
          {format.count(rows.length, 'thing')} to look at
        </Text>
      </Row>
      {rows.map(({ date, kind, exception, detail, link }) =>
        isOneDay ? (
          <Row key={kind}>
            <Words title={exception} detail={detail} />
          </Row>
        ) : (
          <Touch
            key={date + kind}
            style={styles.link}
            onPress={() => open(link)}
          >
            <Words
              title={`${format.day(date)}: ${exception}`}
              detail={detail}
            />
            <Icon name="chevron-right" size={20} />
          </Touch>
        ),
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ tones, radius, space, touch }) => ({
  box: {
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: tones.warning.tint,
  },
  link: { minHeight: touch, flexDirection: 'row', alignItems: 'center' },
}));
