import { useCallback } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { priceAt } from '../../../../domain/calls/calls';
import { lineValue } from '../../../../domain/values/money';
import { isStockist } from '../../../../domain/outlets/outlets';
import Card from '../../../Control/Display/Card';
import { Row } from '../../../Control/Layout/Layout';
import PickerField from '../../../Control/Form/PickerField';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat';
import { useById } from '../../../Hooks/useRecords';
import { selectParty } from '../../../Redux/territorySelectors';
import { joined } from '../../Territory/words';
import ShareOrder from '../Items/ShareOrder';
import useOutletOptions from '../useOutletOptions';
import usePricedOrder from '../usePricedOrder';
import Catalogue from './Catalogue';

const NO_STOCKIST = { value: null, label: 'Not named' };

function Total({ outlet, date, priced }) {
  const { field } = useController({ name: 'stockistId' });
  const stockist = useSelector(state => selectParty(state, field.value));
  const products = useById('products');
  const format = useFormat();
  const supplies = useCallback(
    other => isStockist(other.type) && other.id !== outlet.id,
    [outlet.id],
  );
  const stockists = useOutletOptions(supplies, outlet);
  const order = {
    ...priced,
    date,
    outletName: outlet.name,
    stockistName: stockist?.name,
  };
  return (
    <>
      <Row>
        <Text variant="title" grow>
          Total {format.money(priced.orderValue)}
        </Text>
        <ShareOrder {...{ order, products }} />
      </Row>
      {(stockists.length > 0 || Boolean(field.value)) && (
        <PickerField
          label="Supplying stockist"
          options={[NO_STOCKIST, ...stockists]}
          placeholder={stockist?.name}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}

export default function Order({ outlet, date, products }) {
  const priced = usePricedOrder(date);
  const format = useFormat();

  const describe = (product, qty) => {
    const price = priceAt(product, priced.time);
    return qty
      ? {
          tone: 'accent',
          detail: `${format.number(qty)} × ${format.money(price)} = ${format.money(lineValue(qty, price))}`,
        }
      : {
          detail: joined([
            format.money(price),
            product.packSize,
            product.isNew && 'New',
          ]),
        };
  };

  return (
    <Card title="Order">
      <Catalogue
        name="orders"
        noun="order"
        first={5}
        searchable
        {...{ products, describe }}
      />
      {priced.orders.length > 0 && <Total {...{ outlet, date, priced }} />}
    </Card>
  );
}
