import { View } from 'react-native';
import { auditsOf } from '../../../../domain/calls/audit.js';
import { enteredAt } from '../../../../domain/calls/enteredAt.js';
import { dateIn } from '../../../../domain/dates/dates.js';
import { isMet, unitsOf } from '../../../../domain/days/dayReport.js';
import { OUTLET_TYPE_LABELS } from '../../../../domain/outlets/outlets.js';
import { SYNC_PILLS } from '../../../Content/RequestState';
import IconButton from '../../../Control/Button/IconButton';
import { Row, Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useSettings } from '../../../Hooks/useRecords.js';
import { makeStyles } from '../../../Themes/theme';
import { joined } from '../../Territory/words';
import { productsOf } from '../words';

function EntryTime({ call }) {
  const format = useFormat();
  const instant = enteredAt(call);
  const date = dateIn(instant, useSettings().timeZone);
  return (
    <Text variant="caption" align="center">
      {'Entered\n'}
      {date !== call.date && `${format.shortDate(date)}\n`}
      {format.time(instant)}
    </Text>
  );
}

// `soFar` is the day's totals up to and including this call, or null if it does not count.
export default function TimelineEntry({
  call,
  title,
  soFar,
  showsEntry,
  productsById,
  onOpen,
  onEdit,
  onDelete,
}) {
  const format = useFormat();
  const styles = useStyles();
  const met = isMet(call);
  const pills = [
    !met && { label: 'Not met', tone: 'warning' },
    call.samples.length > 0 && {
      label: format.count(unitsOf(call.samples), 'sample'),
    },
    call.orders.length > 0 && {
      label: `Order ${format.money(call.orderValue)}`,
      tone: 'success',
    },
    auditsOf(call.rcpa).length > 0 && { label: 'Audit' },
    call.jointWithManager && { label: 'Joint', tone: 'info' },
    call.deviation && {
      label: 'Deviation',
      tone: 'warning',
      icon: 'map-marker-alert-outline',
    },
    SYNC_PILLS[call.syncState],
  ];
  return (
    <Row align="stretch">
      <Stack gap="xs" align="center" style={styles.rail}>
        <Text variant="label" bold>
          {format.time(call.time)}
        </Text>
        {showsEntry && <EntryTime call={call} />}
        <View style={[styles.dot, !met && styles.hollow]} />
        <View style={styles.line} />
      </Stack>
      <Stack grow>
        <ListRow
          title={title}
          detail={joined([
            call.speciality ?? OUTLET_TYPE_LABELS[call.outletType],
            met ? productsOf(call.productsDetailed, productsById) : call.reason,
          ])}
          pills={pills}
          onPress={onOpen}
          trailing={
            onEdit && (
              <Stack gap={0} style={styles.actions}>
                <IconButton
                  icon="pencil-outline"
                  label={`Edit the call on ${title}`}
                  onPress={onEdit}
                />
                <IconButton
                  icon="trash-can-outline"
                  tone="muted"
                  label={`Delete the call on ${title}`}
                  onPress={onDelete}
                />
              </Stack>
            )
          }
        >
          {call.syncState === 'error' && (
            <Text variant="detail" tone="danger">
              {call.syncMessage}
            </Text>
          )}
          <Text variant="caption" style={styles.soFar}>
            {soFar
              ? `So far: ${joined([
                  `${soFar.visits} met`,
                  soFar.samples > 0 && format.count(soFar.samples, 'sample'),
                  soFar.orderValue > 0 && format.money(soFar.orderValue),
                ])}`
              : 'Not counted'}
          </Text>
        </ListRow>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  rail: { minWidth: 40, paddingTop: space.md, marginBottom: -space.md },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  hollow: { borderColor: tones.warning.fill, backgroundColor: colors.page },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  actions: { marginRight: -space.sm },
  soFar: { marginTop: space.xs },
}));
