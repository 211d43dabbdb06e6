import {OverviewScreen} from './OverviewScreen';

export const screens = [{name: 'Overview', component: OverviewScreen, title: 'Overview', roles: ['admin']}];
