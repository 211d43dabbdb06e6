import {z} from 'zod';
import {dateOfBirthSchema, nameSchema, optionalEmailSchema, optionalPhoneSchema} from '../utilities/Schemas';

export const patientSchema = z.object({
  fullName: nameSchema,
  dateOfBirth: dateOfBirthSchema,
  email: optionalEmailSchema,
  phone: optionalPhoneSchema,
});
