import {z} from 'zod';
import {dateOfBirthSchema, nameSchema, optionalPhoneSchema} from '../utilities/Schemas';

export const childSchema = z.object({fullName: nameSchema, dateOfBirth: dateOfBirthSchema, phone: optionalPhoneSchema});
