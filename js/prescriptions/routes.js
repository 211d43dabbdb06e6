import {MEMBER_ROLES, STAFF_ROLES} from '../utilities/roles';
import {IssuePrescriptionScreen} from './IssuePrescriptionScreen';
import {PrescriptionScreen} from './PrescriptionScreen';

export const screens = [
  {name: 'Prescription', component: PrescriptionScreen, title: 'Prescription', roles: MEMBER_ROLES},
  {name: 'IssuePrescription', component: IssuePrescriptionScreen, title: 'Issue prescription', roles: STAFF_ROLES},
];
