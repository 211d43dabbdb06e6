import {z} from 'zod';
import {addMonths} from '../utilities/PlainDate';

export const INTERVAL_OPTIONS = [
  {value: 'oneYear', label: '12 months', monthCount: 12},
  {value: 'twoYears', label: '24 months', monthCount: 24},
  {value: 'date', label: 'Other date'},
  {value: 'none', label: 'No recall'},
];
const OTHER_DATE_MONTH_COUNT = 6;

export const nextExamSchema = z.object({recallInterval: z.string(), nextExamDate: z.string()});

/** Returns the form values that propose 12 months, or that hold `dueDate` if it is given. */
export function buildNextExamValues(today, dueDate) {
  return {
    recallInterval: dueDate ? 'date' : 'oneYear',
    nextExamDate: dueDate ?? addMonths(today, OTHER_DATE_MONTH_COUNT),
  };
}

/** Returns the date that the form values stand for, counted from `baseDate`, or null for no recall. */
export function getDueDate({recallInterval, nextExamDate}, baseDate) {
  if (recallInterval === 'date') {
    return nextExamDate;
  }
  const {monthCount} = INTERVAL_OPTIONS.find(({value}) => value === recallInterval);
  return monthCount ? addMonths(baseDate, monthCount) : null;
}
