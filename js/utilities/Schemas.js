import {z} from 'zod';
import {getDeviceTimeZone, getToday} from './DateTime';
import {isValidDate} from './PlainDate';

const NAME_MAX_LENGTH = 150;
const EMAIL_MAX_LENGTH = 254;
const EARLIEST_DATE_OF_BIRTH = '1900-01-01';
const EMAIL_MESSAGE = 'Enter an email address like name@example.com';

/** Trimmed text of at most `maxLength` characters. It may be empty unless `requiredMessage` is given. */
export function createTextSchema({maxLength, requiredMessage}) {
  const schema = z.string(requiredMessage).trim().max(maxLength, `Use ${maxLength} characters or fewer`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** Converts a NumberField's text to a number from `min` to `max`. With `optional`, empty text gives null. */
export function createNumberSchema({min, max, step = 1, optional = false, message}) {
  const errorMessage = message ?? `Enter ${min}–${max}${step === 1 ? '' : ` in steps of ${step}`}`;
  const numberSchema = z
    .number(errorMessage)
    .min(min, errorMessage)
    .max(max, errorMessage)
    .multipleOf(step, errorMessage);
  return z.preprocess(
    (value) => {
      // Decimal keypads have a comma in many locales. Before three digits it could be a thousands separator.
      const text = String(value ?? '')
        .trim()
        .replace(/,(?=\d{1,2}$)/, '.');
      return text === '' ? null : Number(text);
    },
    optional ? numberSchema.nullable() : numberSchema,
  );
}

function isEmail(text) {
  return z.regexes.unicodeEmail.test(text) && /@.+\.[^.]+$/.test(text);
}

export const nameSchema = createTextSchema({maxLength: NAME_MAX_LENGTH, requiredMessage: 'Enter a name'});

// `abort` keeps the patterns from running on text of any length.
const emailTextSchema = z.string().trim().toLowerCase().max(EMAIL_MAX_LENGTH, {error: EMAIL_MESSAGE, abort: true});

export const emailSchema = emailTextSchema.refine(isEmail, EMAIL_MESSAGE);

export const optionalEmailSchema = emailTextSchema.refine((text) => text === '' || isEmail(text), EMAIL_MESSAGE);

// A number copied from a contact card carries typographic hyphens and invisible direction marks.
export const optionalPhoneSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s.()\u2010-\u2015\u202a-\u202e-]/g, ''))
  .regex(/^(\+?\d{5,15})?$/, 'Enter 5 to 15 digits, with an optional + in front');

export const dateOfBirthSchema = z
  .string()
  .min(1, {error: 'Enter the date of birth', abort: true})
  .regex(/^\d{4}-\d{2}-\d{2}$/, {error: 'Enter the day, the month and a four-digit year', abort: true})
  .refine(isValidDate, {error: 'That date does not exist. Check the day and month', abort: true})
  .refine((date) => date >= EARLIEST_DATE_OF_BIRTH, 'Enter a year from 1900 onwards')
  .refine((date) => date <= getToday(getDeviceTimeZone()), 'A date of birth cannot be in the future');
