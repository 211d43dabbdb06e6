import {z} from 'zod';
import {weeklyHoursSchema} from '../availability/weeklyHours';
import {createNumberSchema, createTextSchema, optionalPhoneSchema} from '../utilities/Schemas';

export const BIO_MAX_LENGTH = 1000;

export const practiceSchema = z.object({
  name: createTextSchema({maxLength: 100, requiredMessage: 'Enter the practice’s name'}),
  timeZone: createTextSchema({maxLength: 64, requiredMessage: 'Choose a time zone'}),
  phone: optionalPhoneSchema,
  address: createTextSchema({maxLength: 300}),
  reminderLeadHours: createNumberSchema({min: 1, max: 72, message: 'Enter 1–72 hours'}),
  cancelCutoffHours: createNumberSchema({min: 0, max: 72, message: 'Enter 0–72 hours'}),
});

export const serviceSchema = z.object({
  name: createTextSchema({maxLength: 60, requiredMessage: 'Enter a name'}),
  durationMin: createNumberSchema({min: 10, max: 180, step: 5, message: 'Enter 10–180 minutes, in steps of 5'}),
  active: z.boolean(),
});

export const optometristSchema = z.object({
  photo: z.any(),
  displayName: createTextSchema({maxLength: 100, requiredMessage: 'Enter the name that patients will see'}),
  specialties: z.array(createTextSchema({maxLength: 40})).max(12, 'Choose up to 12 specialties'),
  yearsExperience: createNumberSchema({min: 0, max: 60, optional: true, message: 'Enter 0–60 years'}),
  licenseNumber: createTextSchema({maxLength: 40}),
  bio: createTextSchema({maxLength: BIO_MAX_LENGTH}),
  serviceIds: z.array(z.string()).max(100),
  weeklyHours: weeklyHoursSchema,
  isMe: z.boolean(),
  active: z.boolean(),
});
