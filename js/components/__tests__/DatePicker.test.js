import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../../../test/interactions';
import {DatePicker} from '../calendar/DatePicker';
import {formatLongDate} from '../../utilities/PlainDate';
import {renderComponent} from './renderComponent';

const PROPS = {value: '2027-06-15', today: '2027-06-14', minDate: '2027-06-14', maxDate: '2027-07-02'};

test('a day tapped in the month is reported as its plain date', async () => {
  const onChange = jest.fn();
  await renderComponent(<DatePicker {...PROPS} onChange={onChange} />);

  await pressButton('June 2027');
  await pressControl('radio', formatLongDate('2027-06-28'));

  expect(onChange).toHaveBeenCalledWith('2027-06-28');
});

test('only marked days are enabled with disableUnmarked', async () => {
  await renderComponent(<DatePicker {...PROPS} markedDates={['2027-06-15', '2027-06-17']} disableUnmarked />);

  expect(screen.getAllByRole('radio', {disabled: false})).toHaveLength(2);
});

test('paging stops at minDate and maxDate', async () => {
  await renderComponent(<DatePicker {...PROPS} />);
  expect(screen.getByRole('button', {name: 'Previous week'})).toBeDisabled();

  await pressButton('Next week');
  await pressButton('Next week');

  expect(screen.getByRole('button', {name: 'Next week'})).toBeDisabled();
});

test('paging to another month reports its whole weeks', async () => {
  const onRangeChange = jest.fn();
  await renderComponent(<DatePicker {...PROPS} monthOnly onRangeChange={onRangeChange} />);

  await pressButton('Next month');

  expect(onRangeChange).toHaveBeenLastCalledWith({from: '2027-06-28', to: '2027-08-01'});
});

test('a new value replaces the paged week', async () => {
  await renderComponent(<DatePicker {...PROPS} />);
  await pressButton('Next week');

  screen.rerender(<DatePicker {...PROPS} value="2027-07-01" />);

  expect(screen.getByRole('radio', {name: formatLongDate('2027-07-01')})).toBeChecked();
});
