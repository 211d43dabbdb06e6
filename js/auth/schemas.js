import {z} from 'zod';
import {createTextSchema, dateOfBirthSchema, emailSchema, optionalPhoneSchema} from '../utilities/Schemas';

const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;
const CODE_LENGTH = 8;

const passwordSchema = z.string().max(PASSWORD_MAX_LENGTH, `Use ${PASSWORD_MAX_LENGTH} characters or fewer`);
const removeSeparators = (text) => text.replace(/[\s\u2010-\u2015-]/g, '');

export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password');
export const newPasswordSchema = passwordSchema.min(
  PASSWORD_MIN_LENGTH,
  `Use ${PASSWORD_MIN_LENGTH} characters or more`,
);

export const signInSchema = z.object({email: emailSchema, password: currentPasswordSchema});

export const unlockSchema = z.object({password: currentPasswordSchema});

export const codeRequestSchema = z.object({email: emailSchema});

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the email`;

export const setPasswordSchema = z.object({
  code: z.string().overwrite(removeSeparators).length(CODE_LENGTH, CODE_MESSAGE).regex(/^\d*$/, CODE_MESSAGE),
  password: newPasswordSchema,
});

export const inviteCodeSchema = z.object({
  code: z
    .string()
    .overwrite(removeSeparators)
    .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} characters of your invite code`),
});

export const inviteDetailsSchema = z.object({
  guardianName: createTextSchema({maxLength: 150, requiredMessage: 'Enter your full name'}),
  guardianPhone: optionalPhoneSchema,
  fullName: createTextSchema({maxLength: 150, requiredMessage: 'Enter a full name'}),
  dateOfBirth: dateOfBirthSchema,
});
