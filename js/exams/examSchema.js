import {z} from 'zod';
import {nextExamSchema} from '../recalls/nextExam';
import {createTextSchema} from '../utilities/Schemas';
import {isMeasured} from './formatting';
import {RANGES, transposeToMinusCylinder} from './measurements';

export const MAX_NOTES_LENGTH = 4000;

function createMeasurementSchema({min, max, step, message}) {
  return z.number(message).min(min, message).max(max, message).multipleOf(step, message).nullable();
}

const eyeSchema = z.preprocess(
  transposeToMinusCylinder,
  z
    .object({
      sphere: createMeasurementSchema(RANGES.sphere),
      cylinder: createMeasurementSchema(RANGES.cylinder),
      axis: createMeasurementSchema(RANGES.axis),
      acuity: createTextSchema({maxLength: 20}).nullable(),
      add: createMeasurementSchema(RANGES.add),
      prism: createMeasurementSchema(RANGES.prism),
      prismBase: z.string().nullable(),
    })
    .refine((eye) => !isMeasured(eye.cylinder) || isMeasured(eye.sphere), {
      path: ['sphere'],
      error: 'A cylinder needs a sphere, or Plano',
    })
    .refine((eye) => !eye.cylinder || isMeasured(eye.axis), {path: ['axis'], error: 'A cylinder needs an axis'})
    .refine((eye) => !isMeasured(eye.axis) || isMeasured(eye.cylinder), {
      path: ['cylinder'],
      error: 'An axis needs a cylinder',
    })
    .refine((eye) => isMeasured(eye.prism) === isMeasured(eye.prismBase), {
      path: ['prism'],
      error: 'A prism needs both an amount and a base',
    }),
);

export const examSchema = z.object({
  od: eyeSchema,
  os: eyeSchema,
  iopOd: createMeasurementSchema(RANGES.pressure),
  iopOs: createMeasurementSchema(RANGES.pressure),
  pupillaryDistance: createMeasurementSchema(RANGES.pupillaryDistance),
  notes: createTextSchema({maxLength: MAX_NOTES_LENGTH}),
});

export const newExamSchema = examSchema.extend({examDate: z.string(), ...nextExamSchema.shape});
