import {STAFF_ROLES} from '../utilities/roles';
import {PlanDetailsScreen} from './PlanDetailsScreen';
import {PlanEditorScreen} from './PlanEditorScreen';

export const screens = [
  {name: 'PlanDetails', component: PlanDetailsScreen, title: 'Treatment plan', roles: STAFF_ROLES},
  {name: 'PlanEditor', component: PlanEditorScreen, title: 'Treatment plan editor', roles: STAFF_ROLES},
];
