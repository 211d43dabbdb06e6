import {z} from 'zod';
import {createTextSchema} from '../utilities/Schemas';

export const prescriptionSchema = z.object({
  expiresOn: z.string('Choose an expiry date'),
  remarks: createTextSchema({maxLength: 300}),
});
