import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { dialogs } from './doubles/documentPicker';
import { directory, renderOffice } from './office';

// A role of its own keeps the other screens out of this test.
jest.mock('../../src/Component/Home/routes', () => [
  {
    name: 'Home',
    path: '',
    title: 'Report',
    roles: ['tester'],
    load: async () => {
      const { default: Report } =
        await import('../../src/Component/Reports/ReportScreen');
      const params = { name: 'order-booking', by: 'product', page: '2' };
      const { useEffect } = await import('react');
      function Opened({ navigation, route }) {
        useEffect(() => navigation.setParams(params), [navigation]);
        return route.params && <Report {...{ navigation, route }} />;
      }
      return { default: Opened };
    },
  },
]);

const CSV = 'Product,Value\nSyrup,125\n';
const report = {
  name: 'order-booking',
  title: 'Personal order booking',
  definition: 'Units × the price at the time of the call.',
  from: '2027-05-01',
  to: directory.today,
  groupings: [{ value: 'product', label: 'Product' }],
  narrowings: [],
  shortcuts: [],
  sort: { key: 'value', descending: true },
  columns: [
    { key: 'product', label: 'Product', type: 'text' },
    { key: 'value', label: 'Value', type: 'money' },
  ],
  rows: [{ product: 'Syrup', value: 125 }],
  totals: { product: null, value: 2125 },
  count: 21,
};

const asked = [];
const server = createServer(({ url, headers }, reply) => {
  asked.push([url, headers.authorization]);
  reply.end(CSV);
});
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

test('on a phone a report explains itself, and its export asks for every row and is saved', async () => {
  await renderOffice({
    get: async url => (url === '/directory' ? directory : report),
    urlOf: (url, params) =>
      `http://127.0.0.1:${server.address().port}${url}?${new URLSearchParams(params)}`,
    authorized: work => work({ Authorization: 'Bearer token' }),
  });
  const button = name => screen.findByRole('button', { name });

  await fireEventAsync.press(await button('How this is worked out'));
  expect(screen.getByText(report.definition)).toBeTruthy();

  const exportButton = await button('Export CSV');
  await act(() => fireEventAsync.press(exportButton));
  expect(dialogs.saved).toEqual({
    name: 'order-booking-2027-05-01-to-2027-05-12.csv',
    text: CSV,
  });
  const excelButton = await button('Export Excel');
  await act(() => fireEventAsync.press(excelButton));
  expect(dialogs.saved.name).toBe(
    'order-booking-2027-05-01-to-2027-05-12.xlsx',
  );
  expect(asked).toEqual([
    [
      '/admin/reports/order-booking?by=product&from=2027-05-01&to=2027-05-12&format=csv',
      'Bearer token',
    ],
    [
      '/admin/reports/order-booking?by=product&from=2027-05-01&to=2027-05-12&format=xlsx',
      'Bearer token',
    ],
  ]);
});
