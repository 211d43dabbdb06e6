import {screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {ChipsField, DateField, DateOfBirthField, MultiChoiceField, TimeField, TimeZoneField} from '..';
import {renderComponent} from './renderComponent';

jest.mock('../../utilities/Locale', () => ({
  localeFormats: jest.requireActual('../../utilities/Locale').getLocaleFormats('en-US'),
}));

async function renderField(FieldComponent, defaultValue, props) {
  let form;
  function Form() {
    form = useForm({defaultValues: {value: defaultValue}});
    return <FieldComponent control={form.control} name="value" label="Field" {...props} />;
  }
  await renderComponent(<Form />);
  return () => form.getValues('value');
}

test('a date of birth is padded in the form but stays as typed on screen', async () => {
  const getValue = await renderField(DateOfBirthField, '');

  await typeText('Field, month', '3');
  await typeText('Field, day', '2');
  await typeText('Field, year', '1984');

  expect(getValue()).toBe('1984-03-02');
  expect(screen.getByLabelText('Field, month')).toHaveDisplayValue('3');
});

test('a stored date of birth fills the inputs in locale order', async () => {
  await renderField(DateOfBirthField, '1990-01-31');

  expect(screen.getAllByLabelText(/^Field, /).map((input) => input.props.value)).toEqual(['01', '31', '1990']);
});

test('chip text that was typed but not added is in the value', async () => {
  const getValue = await renderField(ChipsField, ['Glaucoma']);

  await typeText('Field', 'Dry');
  await typeText('Field', 'Dry eye ');

  expect(getValue()).toEqual(['Glaucoma', 'Dry eye']);
});

test('commas separate chips and duplicates are dropped', async () => {
  const getValue = await renderField(ChipsField, ['Glaucoma']);

  await typeText('Field', 'glaucoma, Children,, Low vision');

  expect(getValue()).toEqual(['Glaucoma', 'Children', 'Low vision']);
});

test('typing past the name of an existing chip keeps that chip', async () => {
  const getValue = await renderField(ChipsField, ['Lenses']);

  await typeText('Field', 'Lenses');
  await typeText('Field', 'Lenses for sport');

  expect(getValue()).toEqual(['Lenses', 'Lenses for sport']);
});

test('a multiple choice toggles its options', async () => {
  const getValue = await renderField(MultiChoiceField, [1], {
    options: [
      {value: 1, label: 'Exam'},
      {value: 2, label: 'Fitting'},
    ],
  });

  await pressControl('checkbox', 'Fitting');
  await pressControl('checkbox', 'Exam');

  expect(getValue()).toEqual([2]);
});

test.each([
  ['AM', '12', '00:05'],
  ['PM', '12', '12:05'],
  ['PM', '5', '17:05'],
])('picking %s, %s and :05 stores %s', async (meridiem, hour, expected) => {
  const getValue = await renderField(TimeField, '09:00');

  await pressButton(/^Field/);
  await pressControl('radio', meridiem);
  await pressControl('radio', hour);
  await pressControl('radio', ':05');
  await pressButton(/^Set/);

  expect(getValue()).toBe(expected);
});

test('an optional date can be removed', async () => {
  const getValue = await renderField(DateField, '2027-04-08', {optional: true});

  await pressButton(/^Field/);
  await pressButton('Remove date');

  expect(getValue()).toBeNull();
});

test('a time zone is found by city', async () => {
  const getValue = await renderField(TimeZoneField, '');

  await pressButton(/^Field/);
  await typeText('Search by city', 'melb');
  await pressControl('radio', /Melbourne/);

  expect(getValue()).toBe('Australia/Melbourne');
});
