import { auditShare, auditsOf } from '../../../../domain/calls/audit';
import { isQuantity } from '../../../../domain/calls/callEntry';
import { productLabel } from '../../../../domain/values/labels.js';
import Facts from '../../../Content/Facts';
import Card from '../../../Control/Display/Card';
import { Row } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat';
import { assetName, duration } from '../../Detailing/words';
import ShareOrder from '../Items/ShareOrder';
import { outletDetail } from '../words';

const allReadable = lines => lines.every(line => isQuantity(line.qty));

function Lines({ rows, ...card }) {
  return (
    rows.length > 0 && (
      <Card {...card}>
        <Facts rows={rows} />
      </Card>
    )
  );
}

function Words({ title, text }) {
  return text ? (
    <Card title={title}>
      <Text selectable>{text}</Text>
    </Card>
  ) : null;
}

// A saved call with its `areaName` and `stockistName`, and the `products` and `assets` it names by id.
// A draft has its form's `audits` in place of `rcpa`.
export default function CallReport({ call, products, assets, pill, onOutlet }) {
  const format = useFormat();
  const name = id => productLabel(products, id);
  const met = call.outcome === 'met';
  const place = { ...call, type: call.outletType };
  const quantityRow = (label, qty) =>
    isQuantity(qty)
      ? { label, value: format.number(qty) }
      : { label, value: `Typed as “${qty}”`, tone: 'danger' };

  return (
    <>
      <Card>
        <Row wrap gap="xs">
          <Pill
            tone={met ? 'success' : 'warning'}
            icon={met ? 'check' : 'close'}
            label={met ? 'Met' : 'Not met'}
          />
          {call.jointWithManager && (
            <Pill tone="brand" label="Joint with manager" />
          )}
          {call.deviation && <Pill tone="warning" label="Deviation" />}
          {pill ? <Pill {...pill} /> : null}
        </Row>
        <Facts
          rows={[
            { label: 'Outlet', value: call.outletName, onPress: onOutlet },
            { label: 'Listed as', value: outletDetail(place, call.areaName) },
            {
              label: 'When',
              value: `${format.date(call.date)}, ${format.time(call.time)}`,
            },
            call.repName && { label: 'Rep', value: call.repName },
            !met && { label: 'Reason', value: call.reason },
          ]}
        />
      </Card>
      <Words
        title="Products detailed"
        text={call.productsDetailed
          .map((id, index) => `${index + 1}. ${name(id)}`)
          .join('\n')}
      />
      <Lines
        title="E-detailing"
        rows={(call.detailViews ?? []).map(view => ({
          label: assetName(assets[view.assetId]),
          value: duration(view.seconds),
        }))}
      />
      <Lines
        title="Samples given"
        rows={call.samples.map(line =>
          quantityRow(name(line.productId), line.qty),
        )}
      />
      <Words
        title="Reason for passing the yearly limit"
        text={call.overLimitReason}
      />
      {call.orders.length > 0 && (
        <Lines
          title="Order"
          subtitle={call.stockistName && `Supplied by ${call.stockistName}`}
          action={
            allReadable(call.orders) && (
              <ShareOrder order={call} products={products} />
            )
          }
          rows={[
            ...call.orders.map(line =>
              isQuantity(line.qty)
                ? {
                    label: `${name(line.productId)}\n${format.number(line.qty)} × ${format.money(line.unitPrice)}`,
                    value: format.money(line.value),
                  }
                : quantityRow(name(line.productId), line.qty),
            ),
            {
              label: 'Total',
              value: format.money(call.orderValue),
              bold: true,
            },
          ]}
        />
      )}
      {(call.audits ?? auditsOf(call.rcpa)).map((audit, index) => (
        <Lines
          key={index}
          title="Prescription audit"
          subtitle={audit.doctorName}
          rows={[
            quantityRow(`${name(audit.ownProductId)} (ours)`, audit.ownQty),
            ...audit.competitors.map(rival =>
              quantityRow(rival.name, rival.qty),
            ),
            isQuantity(audit.ownQty) &&
              allReadable(audit.competitors) && {
                label: 'Our share',
                value: format.percent(auditShare([audit]).sharePct),
                bold: true,
              },
          ]}
        />
      ))}
      <Words title="Notes" text={call.notes} />
      <Words title="Next objective" text={call.nextObjective} />
    </>
  );
}
