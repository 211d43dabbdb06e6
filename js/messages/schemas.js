import {z} from 'zod';
import {createTextSchema} from '../utilities/Schemas';

export const SUBJECT_MAX_LENGTH = 80;
export const BODY_MAX_LENGTH = 2000;

export const messageSchema = z
  .object({
    audience: z.enum(['one', 'all']),
    recipientPatientId: z.string().nullable(),
    subject: createTextSchema({maxLength: SUBJECT_MAX_LENGTH, requiredMessage: 'Enter a subject'}),
    body: createTextSchema({maxLength: BODY_MAX_LENGTH, requiredMessage: 'Write your message'}),
  })
  .refine(({audience, recipientPatientId}) => audience === 'all' || recipientPatientId, {
    path: ['recipientPatientId'],
    message: 'Choose who gets this message',
  });
