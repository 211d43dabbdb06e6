import {z} from 'zod';
import {createTextSchema} from '../utilities/Schemas';

export const MAX_ITEM_COUNT = 30;

export const PLAN_STATUSES = {
  draft: {label: 'Draft', tone: 'warning'},
  active: {label: 'Active', tone: 'primary'},
  completed: {label: 'Completed', tone: 'success'},
};

export const EMPTY_PLAN = {
  version: 0,
  title: '',
  diagnosis: '',
  goals: '',
  items: [],
  status: 'draft',
  followUpDate: null,
};

const itemSchema = z.object({
  id: z.string(),
  text: createTextSchema({maxLength: 300, requiredMessage: 'Describe this step, or remove it'}),
  dueDate: z.string().nullable(),
  done: z.boolean(),
});

export const planSchema = z.object({
  title: createTextSchema({maxLength: 120, requiredMessage: 'Enter a title'}),
  diagnosis: createTextSchema({maxLength: 1000}),
  goals: createTextSchema({maxLength: 1000}),
  items: z.array(itemSchema).max(MAX_ITEM_COUNT, `A plan can have up to ${MAX_ITEM_COUNT} steps`),
  status: z.enum(Object.keys(PLAN_STATUSES)),
  followUpDate: z.string().nullable(),
});

export function getPlanContent({title, diagnosis, goals, items, status, followUpDate}) {
  return {title, diagnosis, goals, items, status, followUpDate};
}
