import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {getDateLabels, getValueTicks} from '../chartLayout';
import {examSchema, newExamSchema} from '../examSchema';
import {formatAcuity, formatRefraction} from '../formatting';
import {EMPTY_EXAM, transposeToMinusCylinder} from '../measurements';

function getRightEyeErrors(values) {
  const {error} = examSchema.safeParse({...EMPTY_EXAM, od: {...EMPTY_EXAM.od, ...values}});
  return Object.fromEntries(error.issues.map(({path, message}) => [path.at(-1), message]));
}

function getPowerAtMeridian({sphere, cylinder, axis}, meridian) {
  return sphere + cylinder * Math.sin(((meridian - axis) * Math.PI) / 180) ** 2;
}

test.each([
  [{sphere: 0, cylinder: -0.75, axis: 5}, 'Plano −0.75 × 005'],
  [{sphere: 1.5, cylinder: 0, axis: 90}, '+1.50 DS'],
  [{sphere: -12, cylinder: -1, axis: 0}, '−12.00 −1.00 × 180'],
  [{sphere: null, cylinder: null, axis: null}, null],
])('formats %j as %s', (eye, expected) => {
  expect(formatRefraction(eye)).toBe(expected);
});

test.each([
  ['20/30-2', '20/30 −2'],
  ['6/6+1', '6/6 +1'],
  ['CF', 'CF'],
  [null, null],
])('formats the acuity %s as %s', (acuity, expected) => {
  expect(formatAcuity(acuity)).toBe(expected);
});

test('transposes +1.00 +2.00 × 090', () => {
  expect(formatRefraction(transposeToMinusCylinder({sphere: 1, cylinder: 2, axis: 90}))).toBe('+3.00 −2.00 × 180');
});

test('transposition keeps the power in every meridian, for every axis', () => {
  for (let axis = 0; axis <= 180; axis += 1) {
    const eye = {sphere: -1.25, cylinder: 0.25 * (1 + (axis % 40)), axis};
    const transposed = transposeToMinusCylinder(eye);
    [0, 35, 90].forEach((meridian) =>
      expect(getPowerAtMeridian(transposed, meridian)).toBeCloseTo(getPowerAtMeridian(eye, meridian)),
    );
  }
});

test.each([
  [{sphere: 0, cylinder: -0.3, axis: 5}, {cylinder: 'Enter −10.00 to 0, in steps of 0.25'}],
  [{sphere: 0, cylinder: -1, axis: 181}, {axis: 'Enter an axis from 0 to 180'}],
  [{sphere: 0, cylinder: 1, axis: 181}, {axis: 'Enter an axis from 0 to 180'}],
  [{sphere: 20.25}, {sphere: 'Enter −20.00 to +20.00, in steps of 0.25'}],
  [{sphere: 19, cylinder: 2, axis: 90}, {sphere: 'Enter −20.00 to +20.00, in steps of 0.25'}],
  [{sphere: 0, cylinder: -1}, {axis: 'A cylinder needs an axis'}],
  [{cylinder: 1, axis: 90}, {sphere: 'A cylinder needs a sphere, or Plano'}],
  [{prism: 1}, {prism: 'A prism needs both an amount and a base'}],
])('the form refuses %j', (values, expectedErrors) => {
  expect(getRightEyeErrors(values)).toEqual(expectedErrors);
});

test('the exam forms have the limits of the API', () => {
  expectFormLimitsToMatchApi(newExamSchema, 'NewExamRequest', {ignoredFields: ['recallInterval']});
  expectFormLimitsToMatchApi(examSchema, 'ExamCorrectionRequest');
});

test.each([
  {values: [15, 22], expected: [15, 20, 25]},
  {values: [15, 15], expected: [10, 15, 20]},
  {values: [1, 80], expected: [0, 20, 40, 60, 80]},
])('gridlines enclose $values', ({values, expected}) => {
  expect(getValueTicks(values, [5, 10, 20])).toEqual(expected);
});

test('date labels that would overlap are left out', () => {
  const points = ['2020-01-01', '2023-12-20', '2024-01-10'].map((date) => ({date}));

  expect(getDateLabels(points, 0.2).map(({text}) => text)).toEqual(['2024', '2020']);
});
