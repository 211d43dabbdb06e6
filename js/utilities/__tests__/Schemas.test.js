import {createNumberSchema, dateOfBirthSchema, emailSchema, nameSchema, optionalPhoneSchema} from '../Schemas';

const durationSchema = createNumberSchema({min: 10, max: 180, step: 5});

function getFirstMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

test('an email ignores case and surrounding spaces', () => {
  expect(emailSchema.parse(" Maya.O'Grady@Example.com ")).toBe("maya.o'grady@example.com");
});

test.each(['', 'maya', 'maya@example', 'maya chen@example.com'])('the email "%s" is refused', (input) => {
  expect(getFirstMessage(emailSchema, input)).toMatch(/name@example.com/);
});

test.each([
  ['+1 (212) 555-01.42', '+12125550142'],
  ['\u202a212\u2011555\u20110142\u202c', '2125550142'],
  [' ', ''],
])('the phone number "%s" is stored as "%s"', (input, expected) => {
  expect(optionalPhoneSchema.parse(input)).toBe(expected);
});

test.each(['call me', '12+34567', '123'])('the phone number "%s" is refused', (input) => {
  expect(getFirstMessage(optionalPhoneSchema, input)).toMatch(/5 to 15 digits/);
});

test('a name of spaces is refused', () => {
  expect(getFirstMessage(nameSchema, '  ')).toBe('Enter a name');
});

test.each([
  ['', /Enter the date of birth/],
  ['90-01-01', /four-digit year/],
  ['1990-02-31', /does not exist/],
  ['1899-12-31', /1900/],
  ['2999-01-01', /future/],
])('the date of birth "%s" is refused with its cause', (input, expected) => {
  expect(getFirstMessage(dateOfBirthSchema, input)).toMatch(expected);
});

test.each(['7', '12', '185', '', 'ten'])('the number "%s" is refused with the allowed range', (input) => {
  expect(getFirstMessage(durationSchema, input)).toBe('Enter 10–180 in steps of 5');
});

test.each([
  ['0', 0],
  ['31,5', 31.5],
  ['', null],
])('the optional number "%s" gives %s', (input, expected) => {
  expect(createNumberSchema({min: 0, max: 40, step: 0.5, optional: true}).parse(input)).toBe(expected);
});

test('a decimal comma before three digits is refused as ambiguous', () => {
  expect(createNumberSchema({min: 0, max: 60}).safeParse('1,000').success).toBe(false);
});
