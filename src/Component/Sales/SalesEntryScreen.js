import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isMonth } from '../../../domain/dates/dates.js';
import { totalOf } from '../../../domain/sales/sales.js';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Chip from '../../Control/Button/Chip';
import Empty from '../../Control/Display/Empty';
import { Row, Stack } from '../../Control/Layout/Layout';
import List from '../../Control/List/List';
import Notice from '../../Control/Display/Notice';
import { confirm } from '../../Control/Overlay/questions';
import Search from '../../Control/Form/Search';
import Text from '../../Control/Display/Text';
import { toast } from '../../Control/Overlay/toast';
import { Submits } from '../../Control/Form/useFault';
import { saveSales } from '../../Controller/SalesController.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useById } from '../../Hooks/useRecords.js';
import { selectParties } from '../../Redux/territorySelectors.js';
import useGoBack from '../../Content/useGoBack';
import useLeaveGuard from '../../Content/useLeaveGuard';
import SaleLine from './Items/SaleLine';
import Parties, { stockistsOf } from './Page/Parties';
import useHeldMonth from './useHeldMonth';
import usePartiesLabel from './usePartiesLabel';
import useSalesLines from './useSalesLines';
import useTypedSales from './useTypedSales';

function SalesEntry({ navigation, route, month }) {
  const { fromOutletId, toOutletId, ...params } = route.params ?? {};
  const dispatch = useDispatch();
  const format = useFormat();
  const goBack = useGoBack();
  const outlets = useSelector(selectParties);
  const areas = useById('routeAreas');
  const kind = params.kind === 'primary' ? 'primary' : 'secondary';
  const side = kind === 'primary' ? 'toOutletId' : 'fromOutletId';
  const isEdit = Boolean(fromOutletId || toOutletId);
  const stockists = stockistsOf(outlets);

  const [chosen, setChosen] = useState({ fromOutletId, toOutletId });
  const [search, setSearch] = useState('');
  const [onlyEntered, setOnlyEntered] = useState(false);
  const [outcome, setOutcome] = useState({});
  const { busy, failure } = outcome;
  const onlyStockist =
    !isEdit && stockists.length === 1 ? stockists[0].id : undefined;
  const parties = { ...chosen, [side]: chosen[side] ?? onlyStockist };
  const lacksStockist = !isEdit && !parties[side];
  const { sheets, others, typed, type, forget, handOver } =
    useTypedSales(parties);
  const rows = useSalesLines({ kind, month, ...parties }, typed);
  const partiesLabel = usePartiesLabel();
  const dirty = sheets.length > 0;
  const release = useLeaveGuard(
    dirty,
    'The sales that you typed have not been saved.',
  );

  const entered = rows.filter(row => row.read);
  const total = totalOf(
    entered.map(row => row.read).filter(read => !read.error),
  );
  const firstSale = rows.find(row => row.sale)?.sale;
  const words = search.trim().toLowerCase();
  const shown = rows.filter(
    row =>
      row.label.toLowerCase().includes(words) &&
      (!onlyEntered || row.read || typed[row.id]),
  );

  // A faulty line must be drawn before it can take the focus.
  const list = useRef(null);
  const [failedSaves, setFailedSaves] = useState(0);
  const faultAt = useRef();
  faultAt.current = shown.findIndex(row => row.read?.error);
  useEffect(() => {
    if (!failure) return;
    list.current
      .scrollToIndex({ index: faultAt.current, viewPosition: 0.5 })
      .then(() => setFailedSaves(count => count + 1));
  }, [outcome, failure]);

  function choose(next) {
    if (lacksStockist) handOver(next);
    setChosen(next);
    setOutcome({});
  }

  // Stops at the first sheet with a fault, and shows it.
  async function save(unsaved, done) {
    setOutcome({ busy: true });
    for (const sheet of unsaved) {
      try {
        await dispatch(
          saveSales({ kind, month, ...sheet.parties }, sheet.lines),
        );
      } catch (error) {
        setChosen(sheet.parties);
        setSearch('');
        setOutcome({ failure: error.message });
        return;
      }
      forget(sheet);
    }
    toast(done);
    release();
    goBack();
  }

  async function remove() {
    const question = {
      title: 'Remove this entry?',
      message: 'All its products are taken out of the month’s sales.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (await confirm(question))
      await save(
        [{ parties, lines: Object.fromEntries(rows.map(row => [row.id, {}])) }],
        'Entry removed',
      );
  }

  const heading = {
    title: kind === 'primary' ? 'Primary sales' : 'Secondary sales',
    subtitle: format.month(month),
    width: 'form',
  };
  if (!isEdit && !stockists.length) {
    return (
      <Screen {...heading}>
        <Empty
          icon="warehouse"
          title="Add a stockist first"
          message="Sales are entered for each stockist of your territory."
          action={{
            label: 'Add stockist',
            onPress: () =>
              navigation.navigate('OutletForm', { type: 'stockist' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...heading}
      scroll={false}
      action={
        isEdit && firstSale
          ? { icon: 'delete-outline', label: 'Remove entry', onPress: remove }
          : undefined
      }
      footer={
        <>
          <Stack grow gap={0}>
            <Text variant="title">{format.money(total.value)}</Text>
            <Text variant="detail">{format.count(total.qty, 'unit')}</Text>
          </Stack>
          <Button
            title="Save sales"
            busy={busy}
            disabled={!dirty}
            onPress={() => save(sheets, 'Sales saved')}
          />
        </>
      }
    >
      {failure && !lacksStockist ? (
        <Notice tone="danger" message={failure} />
      ) : null}
      <Submits value={failedSaves}>
        {!isEdit && (
          <Parties
            {...{ kind, outlets, areas, parties }}
            error={lacksStockist ? failure : undefined}
            onChange={choose}
          />
        )}
        <List
          ref={list}
          data={shown}
          header={
            <>
              {(isEdit || others.length > 0) && (
                <Text variant="title">
                  {partiesLabel(firstSale ?? parties)}
                </Text>
              )}
              {others.map(sheet => (
                <Notice
                  key={partiesLabel(sheet.parties)}
                  message={`What you typed for ${partiesLabel(sheet.parties)} is kept, and is saved too.`}
                  action={{
                    label: 'Show',
                    onPress: () => choose(sheet.parties),
                  }}
                />
              ))}
              {!isEdit && firstSale && (
                <Notice message="These are the figures entered so far. What you type replaces them." />
              )}
              <Row>
                <Search
                  label="Find a product"
                  value={search}
                  onChange={setSearch}
                  style={styles.search}
                />
                <Chip
                  label="Entered"
                  count={entered.length}
                  selected={onlyEntered}
                  onPress={() => setOnlyEntered(!onlyEntered)}
                />
              </Row>
            </>
          }
          renderItem={({ id, ...row }) => (
            <SaleLine {...row} onChange={line => type(id, line)} />
          )}
          empty={
            rows.length ? (
              <Empty
                icon="magnify"
                title="No product matches"
                message="Clear the search, or show all products."
              />
            ) : (
              <Empty
                icon="pill"
                title="No products yet"
                message="Products that the office adds appear after the next sync."
              />
            )
          }
        />
      </Submits>
    </Screen>
  );
}

export default function SalesEntryScreen({ navigation, route }) {
  const asked = route.params?.month;
  const { month, min } = useHeldMonth(asked);
  const format = useFormat();
  return isMonth(asked) && asked !== month ? (
    <Screen title="Enter sales" width="form">
      <Empty
        icon="lock-outline"
        title={`Sales cannot be entered for ${format.month(asked)}`}
        message={`Choose a month from ${format.month(min)} to this one.`}
        action={{
          label: 'Open Sales',
          onPress: () => navigation.popTo('Sales'),
        }}
      />
    </Screen>
  ) : (
    <SalesEntry {...{ navigation, route, month }} />
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
