import { createContext, useContext } from 'react';
import { View } from 'react-native';
import MonthGrid from 'react-native-calendars/src/calendar';
import { makeStyles } from '../../Themes/theme';
import DayCell from './DayCell';
import Text from '../Display/Text';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const GRID_THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {
    container: {},
    week: { flexDirection: 'row', gap: 3, marginTop: 3 },
  },
};

// The grid memoises its days, so they read their marks from here instead of from props.
const Marks = createContext(null);

function Day({ date: { dateString: date } }) {
  const { days, selected, today, onSelect } = useContext(Marks);
  return (
    <DayCell
      date={date}
      selected={[selected].flat().includes(date)}
      today={date === today}
      onPress={onSelect}
      {...days[date]}
    />
  );
}

function Weekdays() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map(name => (
        <Text key={name} variant="caption" align="center" grow>
          {name}
        </Text>
      ))}
    </View>
  );
}

export default function Calendar({
  month,
  days = {},
  selected,
  today,
  onSelect,
}) {
  return (
    <Marks value={{ days, selected, today, onSelect }}>
      <MonthGrid
        key={month}
        current={`${month}-01`}
        firstDay={1}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={Day}
        theme={GRID_THEME}
      />
    </Marks>
  );
}

const useStyles = makeStyles(({ space }) => ({
  weekdays: { flexDirection: 'row', gap: 3, paddingBottom: space.xs },
}));
