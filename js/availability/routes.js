import {STAFF_ROLES} from '../utilities/roles';
import {AffectedVisitsScreen} from './AffectedVisitsScreen';
import {AvailabilityScreen} from './AvailabilityScreen';
import {DeactivateOptometristScreen} from './DeactivateOptometristScreen';

export const tabs = [{name: 'AvailabilityTab', component: AvailabilityScreen}];

export const screens = [
  {name: 'Availability', component: AvailabilityScreen, title: 'Availability', roles: STAFF_ROLES},
  {name: 'AffectedVisits', component: AffectedVisitsScreen, title: 'Visits to review', roles: STAFF_ROLES},
  {
    name: 'DeactivateOptometrist',
    component: DeactivateOptometristScreen,
    title: 'Deactivate optometrist',
    roles: ['admin'],
  },
];
