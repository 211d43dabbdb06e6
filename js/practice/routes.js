import {CreatePracticeScreen} from './CreatePracticeScreen';
import {InvitesScreen} from './invites/InvitesScreen';
import {OptometristFormScreen} from './optometrists/OptometristFormScreen';
import {OptometristsScreen} from './optometrists/OptometristsScreen';
import {PracticeScreen} from './PracticeScreen';
import {PracticeSettingsScreen} from './PracticeSettingsScreen';
import {ServiceFormScreen} from './services/ServiceFormScreen';
import {ServicesScreen} from './services/ServicesScreen';
import {StaffScreen} from './staff/StaffScreen';

export const tabs = [{name: 'PracticeTab', component: PracticeScreen}];

export const screens = [
  {name: 'CreatePractice', component: CreatePracticeScreen, title: 'Create practice', roles: ['noPractice']},
  {name: 'PracticeSettings', component: PracticeSettingsScreen, title: 'Practice details', roles: ['admin']},
  {name: 'Services', component: ServicesScreen, title: 'Services', roles: ['admin']},
  {name: 'ServiceForm', component: ServiceFormScreen, title: 'Service', roles: ['admin']},
  {name: 'Optometrists', component: OptometristsScreen, title: 'Optometrists', roles: ['admin']},
  {name: 'OptometristForm', component: OptometristFormScreen, title: 'Optometrist', roles: ['admin']},
  {name: 'Invites', component: InvitesScreen, title: 'Invites', roles: ['admin']},
  {name: 'Staff', component: StaffScreen, title: 'Staff accounts', roles: ['admin']},
];
