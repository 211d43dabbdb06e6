import {z} from 'zod';
import {bookingSchema} from '../booking/schemas';
import {formatDuration, joinDetails} from '../utilities/Formatting';

export const staffBookingSchema = bookingSchema.extend({
  serviceId: z.string().min(1, 'Choose a service'),
  optometristId: z.string().nullable(),
});

export const moveSchema = staffBookingSchema.pick({optometristId: true});

/** Lists the services that `optometrist`, if given, does not offer as disabled options at the end. */
export function getServiceOptions(services, optometrist) {
  return services
    .map(({id, name, durationMin}) => {
      const disabled = Boolean(optometrist) && !optometrist.serviceIds.includes(id);
      const description = joinDetails(formatDuration(durationMin), disabled && `Not with ${optometrist.displayName}`);
      return {value: id, label: name, description, disabled};
    })
    .sort((first, second) => first.disabled - second.disabled);
}

/** The value null means any optometrist. A visit that is moved can always stay with `currentOptometristId`. */
export function getOptometristOptions(optometrists, serviceId, currentOptometristId) {
  return [
    {value: null, label: 'Any optometrist', description: 'Whoever is free and least busy that day'},
    ...optometrists.map(({id, displayName, serviceIds}) => {
      const disabled = Boolean(serviceId) && !serviceIds.includes(serviceId) && id !== currentOptometristId;
      return {value: id, label: displayName, description: disabled ? 'Doesn’t offer this service' : null, disabled};
    }),
  ];
}
