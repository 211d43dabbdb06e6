import {STAFF_ROLES} from '../utilities/roles';
import {WaitlistScreen} from './WaitlistScreen';

export const screens = [{name: 'Waitlist', component: WaitlistScreen, title: 'Waitlist', roles: STAFF_ROLES}];
