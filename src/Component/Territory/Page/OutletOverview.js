import {
  lastOrder,
  openObjective,
} from '../../../../domain/calls/callEntry.js';
import { productLabel } from '../../../../domain/values/labels.js';
import { percent } from '../../../../domain/values/money.js';
import { phoneNumbers } from '../../../../domain/outlets/outletEdits.js';
import { samplesGiven } from '../../../../domain/outlets/outletHistory.js';
import {
  countedClass,
  OUTLET_TYPE_LABELS,
} from '../../../../domain/outlets/outlets.js';
import Facts from '../../../Content/Facts';
import { SYNC_PILLS } from '../../../Content/RequestState';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import { Grid, Row, Stack } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import Pill from '../../../Control/Display/Pill';
import Ring from '../../../Control/Chart/Ring';
import Text from '../../../Control/Display/Text';
import { dial } from '../../../Core/dial';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { toastFailure } from '../../../Control/Overlay/toast';
import { LinkedOutlets, Profile, Visiting } from './OutletDetails';
import { OrderCard } from './VisitHistory';

// Characters of a name that a small phone's header is sure to show.
const HEADER_FITS = 24;
const SYNCED = {
  label: 'Synced',
  tone: 'success',
  icon: 'cloud-check-outline',
};

function Progress({ outlet, objective }) {
  const format = useFormat();
  const { done, required, due, lastVisit } = outlet.progress;
  return (
    <Card>
      <Row gap="lg">
        <Ring
          tone={due ? 'brand' : 'success'}
          size={72}
          percent={percent(done, required) ?? 100}
          text={`${done}/${required}`}
          label="Visits this month"
        />
        <Stack grow gap={2}>
          <Text variant="title">
            {due
              ? `${format.count(required - done, 'visit')} due this month`
              : 'No visit due this month'}
          </Text>
          <Text variant="detail">
            {lastVisit ? `Last met: ${format.ago(lastVisit)}` : 'Never seen'}
          </Text>
        </Stack>
      </Row>
      {objective ? (
        <Notice
          tone="info"
          icon="flag-outline"
          title="Next objective"
          message={objective}
        />
      ) : null}
    </Card>
  );
}

function phoneRows(phone) {
  if (!phone) return [{ label: 'Phone', value: null }];
  return phoneNumbers(phone).map((number, index) => ({
    label: index ? `Phone ${index + 1}` : 'Phone',
    value: number,
    onPress: () => dial(number).catch(toastFailure),
  }));
}

function Details({ outlet, onRetire }) {
  const format = useFormat();
  const today = useToday();
  const isDoctor = outlet.type === 'doctor';
  const classWaits =
    countedClass(outlet, today) !== (outlet.visitClass ?? null);
  return (
    <Card
      title="Details"
      action={
        outlet.syncState && (
          <Pill {...(SYNC_PILLS[outlet.syncState] ?? SYNCED)} />
        )
      }
    >
      <Facts
        rows={[
          outlet.name.length > HEADER_FITS && {
            label: 'Name',
            value: outlet.name,
          },
          { label: 'Type', value: OUTLET_TYPE_LABELS[outlet.type] },
          isDoctor && { label: 'Speciality', value: outlet.speciality },
          isDoctor && {
            label: 'Visit class',
            value: classWaits
              ? `${outlet.visitClass ?? 'None'} from ${format.shortDate(outlet.classFrom)}`
              : outlet.visitClass,
          },
          {
            label: 'Area',
            value: outlet.areaName ?? 'No longer in your territory',
          },
          { label: 'Territory', value: outlet.territoryName },
          ...phoneRows(outlet.phone),
          outlet.code && { label: 'Code', value: outlet.code },
          { label: 'Listed from', value: format.date(outlet.listedFrom) },
        ]}
      />
      {outlet.notes ? (
        <Stack gap={2}>
          <Text tone="muted">Notes</Text>
          <Text>{outlet.notes}</Text>
        </Stack>
      ) : null}
      {onRetire && (
        <Row>
          <Button
            variant="text"
            tone="danger"
            icon="archive-outline"
            title="Retire"
            onPress={onRetire}
          />
        </Row>
      )}
    </Card>
  );
}

function Samples({ visits, products, isPartial }) {
  const format = useFormat();
  const given = samplesGiven(visits);
  if (!given.length) return null;
  return (
    <Card
      title="Samples given"
      subtitle={
        isPartial
          ? 'In the visits on this device'
          : `Since ${format.date(visits[visits.length - 1].date)}`
      }
    >
      <Facts
        rows={given.map(({ productId, qty, lastGiven }) => ({
          label: productLabel(products, productId),
          value: `${format.number(qty)}, last on ${format.shortDate(lastGiven)}`,
        }))}
      />
    </Card>
  );
}

export default function OutletOverview({
  outlet,
  links,
  visits,
  summary,
  isPartial,
  products,
  onRetire,
}) {
  const order = lastOrder(visits);
  return (
    <Grid min={420}>
      <Stack>
        {summary ??
          (!outlet.retired && (
            <Progress outlet={outlet} objective={openObjective(visits)} />
          ))}
        <Visiting {...{ outlet, links, products }} />
        <Details outlet={outlet} onRetire={onRetire} />
      </Stack>
      <Stack>
        {order ? (
          <OrderCard title="Last order" call={order} products={products} />
        ) : (
          <Card title="Last order" subtitle="No order was booked." />
        )}
        <Samples {...{ visits, products, isPartial }} />
        <LinkedOutlets outlet={outlet} links={links} />
        <Profile outlet={outlet} links={links} />
      </Stack>
    </Grid>
  );
}
