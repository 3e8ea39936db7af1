import { Pressable, View } from 'react-native';
import { SYNC_PILLS } from '../../../Content/RequestState';
import ListRow from '../../../Control/List/ListRow';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { makeStyles, useWide } from '../../../Themes/theme';
import { joined, kindOf, TYPE_ICONS, visitsPill } from '../words';

export default function OutletRow({
  outlet,
  label,
  inArea,
  isVisiting,
  showTerritory,
  action,
  onPress,
}) {
  const styles = useStyles();
  const format = useFormat();
  const wide = useWide();
  const { progress } = outlet;
  const place = inArea
    ? isVisiting && `Listed in ${outlet.areaName}`
    : joined([outlet.areaName, showTerritory && outlet.territoryName]);
  const statusPill = outlet.retired
    ? { label: 'Retired' }
    : visitsPill(progress);
  const lastVisit = progress.lastVisit
    ? { label: format.ago(progress.lastVisit), icon: 'history' }
    : { label: 'Never seen', tone: 'warning' };

  // A desktop has room to line the figures up in columns. They open the outlet too, for the mouse.
  const columns = wide && (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.columns}
    >
      <Text variant="detail" lines={2} style={styles.place}>
        {place}
      </Text>
      <Pill {...lastVisit} style={styles.figure} />
      <Pill {...statusPill} style={styles.figure} />
    </Pressable>
  );

  return (
    <View testID="outlet-row" style={inArea && styles.inArea}>
      <ListRow
        icon={TYPE_ICONS[outlet.type]}
        title={label}
        detail={joined([
          kindOf(outlet),
          outlet.visitClass && `Class ${outlet.visitClass}`,
          wide ? outlet.code : place,
        ])}
        pills={[
          !wide && statusPill,
          !wide && lastVisit,
          SYNC_PILLS[outlet.syncState],
        ]}
        trailing={
          (columns || action) && (
            <>
              {columns}
              {action}
            </>
          )
        }
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space, touch }) => ({
  inArea: { marginLeft: space.md },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch,
  },
  place: { width: 190 },
  figure: { width: 120 },
}));
