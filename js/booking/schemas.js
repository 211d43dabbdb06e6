import {z} from 'zod';
import {createTextSchema} from '../utilities/Schemas';

export const MAX_REASON_LENGTH = 500;

export const bookingSchema = z.object({reason: createTextSchema({maxLength: MAX_REASON_LENGTH})});
