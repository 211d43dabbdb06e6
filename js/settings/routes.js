import {MEMBER_ROLES} from '../utilities/roles';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {ContactDetailsScreen} from './ContactDetailsScreen';
import {GuardianPhoneScreen} from './GuardianPhoneScreen';
import {SettingsScreen} from './SettingsScreen';

export const tabs = [{name: 'SettingsTab', component: SettingsScreen}];

export const screens = [
  {name: 'ChangePassword', component: ChangePasswordScreen, title: 'Change password', roles: MEMBER_ROLES},
  {name: 'ContactDetails', component: ContactDetailsScreen, title: 'Contact details', roles: ['patient']},
  {name: 'GuardianPhone', component: GuardianPhoneScreen, title: 'Contact details', roles: ['patient']},
];
