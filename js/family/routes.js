import {STAFF_ROLES} from '../utilities/roles';
import {AddChildScreen} from './AddChildScreen';
import {FamilyCodeScreen} from './FamilyCodeScreen';
import {FamilyScreen} from './FamilyScreen';
import {FamilySynchronizer} from './FamilySynchronizer';
import {GuardiansScreen} from './GuardiansScreen';

const roles = ['patient'];

export const screens = [
  {name: 'Family', component: FamilyScreen, title: 'Family', roles},
  {name: 'AddChild', component: AddChildScreen, title: 'Add a child', roles},
  {name: 'FamilyCode', component: FamilyCodeScreen, title: 'Enter your code', roles},
  {name: 'Guardians', component: GuardiansScreen, title: 'Family access', roles: STAFF_ROLES},
];

export const sessionComponents = [{component: FamilySynchronizer, roles}];
