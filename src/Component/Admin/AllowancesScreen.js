import { useState } from 'react';
import {
  CATEGORIES,
  rateOn,
  ratePeriods,
} from '../../../domain/expenses/expenses.js';
import { fetchAllowances } from '../../API/AdminAPI.js';
import DataTable from '../../Content/DataTable';
import Facts from '../../Content/Facts';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Section from '../../Content/Section';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import { Grid, Stack } from '../../Control/Layout/Layout';
import ListRow from '../../Control/List/ListRow';
import Notice from '../../Control/Display/Notice';
import Text from '../../Control/Display/Text';
import { useFormat } from '../../Hooks/useFormat.js';
import { useToday } from '../../Hooks/useRecords.js';
import { useQuery } from '../../Hooks/useServer.js';
import RateForm from './Page/RateForm';
import { periodName } from './Page/RatePeriods';

const TITLES = {
  HQ: 'HQ: headquarters',
  EX: 'EX: ex-station',
  OUT: 'OUT: outstation',
};

export default function AllowancesScreen({ navigation }) {
  const allowances = useQuery(fetchAllowances);
  const format = useFormat();
  const today = useToday();
  const [editing, setEditing] = useState(null);

  const columns = [
    { key: 'category', label: 'Category', width: 80 },
    {
      key: 'from',
      label: 'Applies to',
      width: 220,
      long: true,
      format: (from, rate) => periodName(rate, format),
    },
    {
      key: 'dailyAmount',
      label: 'Daily amount',
      numeric: true,
      format: format.exactMoney,
    },
    {
      key: 'ratePerKm',
      label: 'Rate per km',
      numeric: true,
      format: format.exactMoney,
    },
  ];

  const renderCategory = (category, rate, rates) => (
    <Card key={category} fill title={TITLES[category]}>
      <Facts
        rows={[
          {
            label: 'Daily amount',
            value: rate ? format.money(rate.dailyAmount) : 'Not set',
            bold: true,
          },
          {
            label: 'Rate per km',
            value: rate ? format.money(rate.ratePerKm) : 'Not set',
            bold: true,
          },
        ]}
      />
      <Stack grow gap="xs">
        {rates
          .filter(
            next =>
              next.category === category && next.from > today && next !== rate,
          )
          .map(next => (
            <Text key={next.from} variant="detail">
              {`From ${format.date(next.from)}: ${format.money(next.dailyAmount)} a day and ${format.money(next.ratePerKm)} a km`}
            </Text>
          ))}
      </Stack>
      <Button
        variant="secondary"
        title={`Set ${category} rates`}
        onPress={() => setEditing({ category, rate })}
      />
    </Card>
  );

  return (
    <Screen title="Allowances and distances">
      <Loadable {...allowances}>
        {({ rates, unpaid }) => (
          <>
            {unpaid.map(({ category, days }) => (
              <Notice
                key={category}
                tone="warning"
                title={`No ${category} rates yet`}
                message={`${format.count(days, 'closed day')} will be paid as soon as you set them.`}
              />
            ))}
            <Grid min={260}>
              {CATEGORIES.map(category =>
                renderCategory(category, rateOn(rates, category, today), rates),
              )}
            </Grid>
            <ListRow
              icon="map-marker-distance"
              title="Distances"
              detail="Each area’s category and one-way distance, from which a day’s rates and suggested kilometres come"
              onPress={() => navigation.navigate('Territories')}
            />
            {rates.length > 0 && (
              <Section
                title="All rates"
                detail="Open one to change or remove it"
              >
                <DataTable
                  label="All rates"
                  columns={columns}
                  rows={CATEGORIES.flatMap(category =>
                    ratePeriods(rates, category).reverse(),
                  )}
                  onRowPress={rate =>
                    setEditing({ category: rate.category, rate, stored: true })
                  }
                />
              </Section>
            )}
          </>
        )}
      </Loadable>
      {editing && (
        <RateForm
          {...editing}
          title={TITLES[editing.category]}
          rates={allowances.data?.rates ?? []}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
