import {STAFF_ROLES} from '../utilities/roles';
import {RecallsScreen} from './RecallsScreen';

export const screens = [{name: 'Recalls', component: RecallsScreen, title: 'Recalls', roles: STAFF_ROLES}];
