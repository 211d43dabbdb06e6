import {z} from 'zod';
import {currentPasswordSchema, newPasswordSchema} from '../auth/schemas';
import {optionalEmailSchema, optionalPhoneSchema} from '../utilities/Schemas';

export const contactDetailsSchema = z.object({email: optionalEmailSchema, phone: optionalPhoneSchema});

export const passwordChangeSchema = z.object({currentPassword: currentPasswordSchema, newPassword: newPasswordSchema});

export const guardianPhoneSchema = z.object({guardianPhone: optionalPhoneSchema});
