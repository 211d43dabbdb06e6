import {CareScreen} from './CareScreen';

export const tabs = [{name: 'CareTab', component: CareScreen}];
