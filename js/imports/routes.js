import {ImportErrorsScreen} from './ImportErrorsScreen';
import {ImportPatientsScreen} from './ImportPatientsScreen';
import {ImportProgressScreen} from './ImportProgressScreen';
import {InvitePatientsScreen} from './InvitePatientsScreen';

export const screens = [
  {name: 'ImportPatients', component: ImportPatientsScreen, title: 'Import patients', roles: ['admin']},
  {name: 'ImportErrors', component: ImportErrorsScreen, title: 'Rows with errors', roles: ['admin']},
  {name: 'ImportProgress', component: ImportProgressScreen, title: 'Import', roles: ['admin']},
  {name: 'InvitePatients', component: InvitePatientsScreen, title: 'Invite patients', roles: ['admin']},
];
