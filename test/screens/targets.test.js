import { fireEventAsync, screen } from '@testing-library/react-native';
import { directory, renderOffice } from './office';

// A role of its own keeps the other screens out of this test.
jest.mock('../../src/Component/Home/routes', () => [
  {
    name: 'Home',
    path: '',
    title: 'Targets',
    roles: ['tester'],
    load: () => import('../../src/Component/Targets/TargetsScreen'),
  },
]);

const cell = { repId: 'rep', productId: 'syrup', month: '2027-05' };

test('on a phone an admin edits one month as a list, and a bad figure blocks the save', async () => {
  const api = {
    get: async url =>
      url === '/directory' ? directory : [{ ...cell, qty: 10, value: 125 }],
    put: jest.fn().mockResolvedValue({}),
  };
  await renderOffice(api);
  const field = await screen.findByLabelText('Syrup, May 27');
  const save = () => screen.getByRole('button', { name: 'Save' });
  expect(field).toHaveDisplayValue('10');

  await fireEventAsync.changeText(field, '-4');
  expect(screen.getByText('A target cannot be negative')).toBeTruthy();
  expect(save()).toBeDisabled();

  await fireEventAsync.changeText(field, '40');
  expect(screen.getByText('Was 10 (₹125)')).toBeTruthy();
  await fireEventAsync.press(save());
  expect(api.put.mock.lastCall[1]).toEqual([
    { ...cell, qty: 40, value: 500, expected: { qty: 10, value: 125 } },
  ]);
});
