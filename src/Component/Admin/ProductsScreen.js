import { useState } from 'react';
import { isSold, PRODUCT_KINDS } from '../../../domain/calls/samples.js';
import { productLabel } from '../../../domain/values/labels.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Empty from '../../Control/Display/Empty';
import IconButton from '../../Control/Button/IconButton';
import { Row, Stack } from '../../Control/Layout/Layout';
import List from '../../Control/List/List';
import ListRow from '../../Control/List/ListRow';
import Search from '../../Control/Form/Search';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { filterBy } from './filterBy';
import ProductForm from './Page/ProductForm';

export default function ProductsScreen({ navigation }) {
  const directory = useDirectory();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState(null);

  const renderProduct = product => (
    <ListRow
      icon={isSold(product) ? 'pill' : 'gift-outline'}
      title={product.name}
      detail={[product.code, product.packSize].filter(Boolean).join(' · ')}
      pills={[
        !isSold(product) && { label: PRODUCT_KINDS[product.kind] },
        product.isNew && { label: 'New', tone: 'success' },
        !product.active && { label: 'Not on sale' },
      ]}
      value={format.exactMoney(product.price)}
      onPress={() => setEditing(product)}
      trailing={
        <IconButton
          tinted
          icon="presentation-play"
          label={`Detailing assets of ${productLabel(directory.data.products, product.id)}`}
          onPress={() =>
            navigation.navigate('ProductAssets', { productId: product.id })
          }
        />
      }
    />
  );

  const empty = query ? (
    <Empty
      icon="magnify"
      title="No product matches"
      message="Try part of a name or code."
    />
  ) : (
    <Empty
      icon="pill"
      title="No products yet"
      message="Add them one by one, or upload your price list."
      action={{
        label: 'Upload a price list',
        onPress: () => navigation.navigate('Upload', { entity: 'products' }),
      }}
    />
  );

  return (
    <Screen title="Products" scroll={false}>
      <Row>
        <Stack grow>
          <Search label="Search products" value={query} onChange={setQuery} />
        </Stack>
        <Button
          title="Add product"
          icon="plus"
          onPress={() => setEditing({})}
        />
      </Row>
      <Loadable {...directory}>
        {({ products }) => (
          <List
            data={filterBy(products, query, ['name', 'code', 'packSize'])}
            renderItem={renderProduct}
            empty={empty}
          />
        )}
      </Loadable>
      {editing && (
        <ProductForm product={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
