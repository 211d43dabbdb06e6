import {STAFF_ROLES} from '../utilities/roles';
import {AuditLogScreen} from './AuditLogScreen';
import {PatientDetailsScreen} from './PatientDetailsScreen';
import {PatientsScreen} from './PatientsScreen';
import {PatientRecordScreen} from './record/PatientRecordScreen';

export const tabs = [{name: 'PatientsTab', component: PatientsScreen}];

export const screens = [
  {name: 'PatientRecord', component: PatientRecordScreen, title: 'Patient record', roles: STAFF_ROLES},
  {name: 'PatientDetails', component: PatientDetailsScreen, title: 'Edit details', roles: STAFF_ROLES},
  {name: 'AuditLog', component: AuditLogScreen, title: 'Audit log', roles: ['admin']},
];
