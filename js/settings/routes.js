import {MEMBER_ROLES} from '../utilities/roles';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {ContactDetailsScreen} from './ContactDetailsScreen';
import {SettingsScreen} from './SettingsScreen';

export const tabs = [{name: 'SettingsTab', component: SettingsScreen}];

export const screens = [
  {name: 'ChangePassword', component: ChangePasswordScreen, title: 'Change password', roles: MEMBER_ROLES},
  {name: 'ContactDetails', component: ContactDetailsScreen, title: 'Contact details', roles: ['patient']},
];
