import moment from 'moment';
import { makeStyles } from '../../Themes/theme';
import IconButton from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import Text from '../Display/Text';

export default function MonthStepper({ value, onChange, min, max, style }) {
  const styles = useStyles();
  const month = () => moment(value, 'YYYY-MM');
  const step = by => onChange(month().add(by, 'months').format('YYYY-MM'));
  return (
    <Row gap={0} style={[styles.frame, style]}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Text
        aria-live="polite"
        variant="strong"
        align="center"
        style={styles.month}
      >
        {month().format('MMMM YYYY')}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next month"
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, touch, hairline }) => ({
  frame: {
    borderRadius: touch / 2,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  month: { flexGrow: 1, minWidth: 132 },
}));
