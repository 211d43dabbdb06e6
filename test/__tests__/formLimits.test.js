import {z} from 'zod';
import {expectFormLimitsToMatchApi} from '../formLimits';

test('equal limits pass', () => {
  const schema = z.object({name: z.string().max(60), durationMin: z.number().min(10).max(180).multipleOf(5)});
  expect(() => expectFormLimitsToMatchApi(schema, 'NewServiceRequest')).not.toThrow();
});

test.each([
  ['a different limit', {name: z.string().max(61)}],
  ['a missing limit', {name: z.string()}],
  ['a field that the request lacks', {title: z.string()}],
])('%s fails', (_, shape) => {
  expect(() => expectFormLimitsToMatchApi(z.object(shape), 'NewServiceRequest')).toThrow();
});
