import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DataTable from '../../src/Content/DataTable';
import Loadable from '../../src/Content/Loadable';
import Calendar from '../../src/Control/Calendar/Calendar';
import Donut from '../../src/Control/Chart/Donut';
import TrendChart from '../../src/Control/Chart/TrendChart';
import Quantity from '../../src/Component/Call/Items/Quantity';
import ChipGroup from '../../src/Control/Button/ChipGroup';
import PickerField from '../../src/Control/Form/PickerField';
import {
  confirm,
  prompt,
  QuestionHost,
} from '../../src/Control/Overlay/questions';
import Ring from '../../src/Control/Chart/Ring';
import Sheet from '../../src/Control/Overlay/Sheet';
import TextField from '../../src/Control/Form/TextField';
import Text from '../../src/Control/Display/Text';

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const wrapper = ({ children }) => (
  <SafeAreaProvider initialMetrics={metrics}>
    {children}
    <QuestionHost />
  </SafeAreaProvider>
);
const show = element => render(element, { wrapper });
const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

function Held({ as: Input, initial, ...props }) {
  const [value, setValue] = useState(initial);
  return (
    <>
      <Input value={value} onChange={setValue} {...props} />
      <Text>{`value ${JSON.stringify(value)}`}</Text>
    </>
  );
}

const options = [
  { value: 'a', label: 'Cardiva' },
  { value: 'b', label: 'Névral' },
];

test('a quantity keeps every typed character, and says when it is not a count', async () => {
  show(<Held as={Quantity} label="Quantity" initial={0} />);
  const input = screen.getByLabelText('Quantity');
  for (const [text, fault] of [
    ['1,5', 'Whole numbers only'],
    ['2.5', 'Whole numbers only'],
    ['-3', 'Whole numbers only'],
    ['100001', 'At most 100000'],
  ]) {
    fireEvent.changeText(input, text);
    expect(input.props.value).toBe(text);
    expect(screen.getByText(fault)).toBeTruthy();
  }
  fireEvent.changeText(input, '४५०');
  expect(input.props.value).toBe('४५०');
  await press('Increase Quantity');
  expect(screen.getByText('value 451')).toBeTruthy();
  expect(input.props.value).toBe('451');
});

test('text past its limit is kept and refused, not cut short', () => {
  show(<Held as={TextField} label="Notes" initial="" maxLength={5} />);
  const input = screen.getByLabelText('Notes');
  fireEvent.changeText(input, 'Too much');
  expect(input.props.maxLength).toBeUndefined();
  expect(screen.getByText('Notes is too long. Shorten it by 3.')).toBeTruthy();
});

test('chips keep the order in which they were tapped', () => {
  show(
    <Held
      as={ChipGroup}
      multiple
      ordered
      label="Products"
      options={options}
      initial={[]}
    />,
  );
  fireEvent.press(screen.getByText('Névral'));
  fireEvent.press(screen.getByText('Cardiva'));
  expect(screen.getByText('value ["b","a"]')).toBeTruthy();
});

test('a picker searches without regard to accents', async () => {
  show(
    <Held as={PickerField} label="Product" options={options} initial={null} />,
  );
  await press('Product: Choose');
  fireEvent.changeText(await screen.findByLabelText('Search'), 'NEV');
  expect(screen.queryByText('Cardiva')).toBeNull();
  fireEvent.press(screen.getByText('Névral'));
  expect(screen.getByText('value "b"')).toBeTruthy();
});

test('a prompt insists on its reason', async () => {
  show(<Text>Page</Text>);
  let answer;
  act(() => {
    answer = prompt({ title: 'Reject?' });
  });
  await press('Confirm');
  expect(screen.getByText('Reason is required')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Reason'), ' Too far ');
  await press('Confirm');
  expect(await answer).toBe('Too far');
});

test('a question outlives the sheet that it was asked from', async () => {
  show(<Sheet title="Outlets" onClose={() => {}} />);
  let answer;
  act(() => {
    answer = confirm({ title: 'Call again?' });
  });
  screen.rerender(<Sheet visible={false} />);
  await press('Cancel');
  expect(await answer).toBe(false);
});

test('a table sorts figures from the largest, with blanks last, and pages', async () => {
  const columns = [
    { key: 'name', label: 'Name' },
    { key: 'calls', label: 'Calls', numeric: true },
  ];
  const rows = [null, 9, 10].map((calls, index) => ({
    name: `Rep ${index}`,
    calls,
  }));
  const names = () =>
    screen.getAllByText(/^Rep/).map(text => text.props.children);
  show(<DataTable columns={columns} rows={rows} pageSize={2} />);
  await press('Calls');
  expect(names()).toEqual(['Rep 2', 'Rep 1']);
  await press('Calls');
  expect(names()).toEqual(['Rep 1', 'Rep 2']);
  await press('Next page');
  expect(names()).toEqual(['Rep 0']);
});

test('a failed load names its cause and can be retried', async () => {
  const reload = jest.fn();
  show(
    <Loadable error={new Error('The server is unreachable')} reload={reload} />,
  );
  expect(screen.getByText('The server is unreachable')).toBeTruthy();
  await press('Try again');
  expect(reload).toHaveBeenCalledTimes(1);
});

test('a calendar day speaks its state and reports its date', async () => {
  const onSelect = jest.fn();
  show(
    <Calendar
      month="2028-02"
      days={{ '2028-02-29': { tone: 'success', label: 'Closed' } }}
      onSelect={onSelect}
    />,
  );
  await press(/29 February 2028, Closed/);
  expect(onSelect).toHaveBeenCalledWith('2028-02-29');
});

test('charts draw zeroes and gaps without invalid geometry', () => {
  const data = [
    { label: 'May', value: 0 },
    { label: 'June', value: null },
  ];
  show(
    <>
      <TrendChart label="Calls" data={data} />
      <Donut data={data} />
      <Ring percent={null} label="Coverage" />
    </>,
  );
  fireEvent(screen.getByLabelText('Calls. May: 0. June: –'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(screen.getByText('1', { includeHiddenElements: true })).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).not.toContain('NaN');
});
