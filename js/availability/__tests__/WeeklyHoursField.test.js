import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {z} from 'zod';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {FormScreen, useSchemaForm, useSubmit} from '../../components';
import {convertMinutesToClockTime} from '../../utilities/DateTime';
import {appendRange, getRangeError, insertBreak, weeklyHoursSchema} from '../weeklyHours';
import {WeeklyHoursField} from '../WeeklyHoursField';

const schema = z.object({weeklyHours: weeklyHoursSchema});
const buildRange = (weekday, start, end) => ({weekday, start, end});

/** Returns a function that presses Save and gives the saved hours, or undefined if validation refused them. */
async function renderField(weeklyHours) {
  const save = jest.fn();
  function HoursScreen() {
    const form = useSchemaForm(schema, {weeklyHours});
    return (
      <FormScreen title="Hours" form={form} onSubmit={useSubmit(form, save)}>
        <WeeklyHoursField name="weeklyHours" />
      </FormScreen>
    );
  }
  await renderScreen(HoursScreen, {role: 'admin'});
  return async function saveHours() {
    await pressButton('Save');
    return save.mock.lastCall?.[0].weeklyHours;
  };
}

async function setEndTime(meridiem, hour) {
  await pressButton(/^To, /);
  await pressControl('radio', meridiem);
  await pressControl('radio', hour);
  await pressButton(/^Set /);
}

test('has the limits of the API', () => {
  expectFormLimitsToMatchApi(schema, 'WeeklyHoursRequest');
});

test('a day that is switched off and on again has its earlier hours', async () => {
  const saveHours = await renderField([buildRange(1, '08:00', '12:00')]);

  await pressControl('switch', 'Tuesday');
  await pressControl('switch', 'Tuesday');

  expect(await saveHours()).toEqual([buildRange(1, '08:00', '12:00')]);
});

test('a break is added and copied to another day', async () => {
  const saveHours = await renderField([buildRange(0, '09:00', '17:00'), buildRange(2, '07:00', '08:00')]);

  await pressButton(/^Edit Monday/);
  await pressButton('Add a break');
  await pressControl('checkbox', 'Wednesday');
  await pressButton('Done');

  expect(await saveHours()).toEqual(
    [0, 2].flatMap((weekday) => [buildRange(weekday, '09:00', '12:00'), buildRange(weekday, '13:00', '17:00')]),
  );
});

test('an end at midnight is the end of the day', async () => {
  const saveHours = await renderField([buildRange(0, '18:00', '22:00')]);

  await pressButton(/^Edit Monday/);
  await setEndTime('AM', '12');
  await pressButton('Done');

  expect(await saveHours()).toEqual([buildRange(0, '18:00', '24:00')]);
});

test('an end before the start shows under the day and is not saved', async () => {
  const saveHours = await renderField([buildRange(0, '09:00', '17:00')]);

  await pressButton(/^Edit Monday/);
  await setEndTime('AM', '8');
  await pressButton('Close');

  expect(await saveHours()).toBeUndefined();
  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
});

test('ranges of one day may touch and may not overlap', () => {
  const morning = buildRange(0, '09:00', '12:00');

  expect(getRangeError([morning, buildRange(0, '12:00', '13:00')], 1)).toBeUndefined();
  expect(getRangeError([morning, buildRange(1, '11:00', '13:00')], 1)).toBeUndefined();
  expect(getRangeError([morning, buildRange(0, '11:55', '13:00')], 1)).toBe(
    'These hours overlap 9:00\u00a0AM – 12:00\u00a0PM',
  );
});

test('any sequence of added breaks and hours keeps a day valid', () => {
  const clockTimes = fc.uniqueArray(
    fc.integer({min: 0, max: 288}).map((step) => convertMinutesToClockTime(step * 5)),
    {minLength: 2, maxLength: 2},
  );
  fc.assert(
    fc.property(clockTimes, fc.array(fc.constantFrom(insertBreak, appendRange)), (times, edits) => {
      const [start, end] = [...times].sort();
      const ranges = edits.reduce((current, edit) => edit(current) ?? current, [{start, end}]);
      expect(ranges.filter((range, index) => range.end > '24:00' || getRangeError(ranges, index))).toEqual([]);
    }),
    {seed: 1},
  );
});
