import {PracticeExportScreen} from './PracticeExportScreen';

export const screens = [
  {name: 'PracticeExport', component: PracticeExportScreen, title: 'Export practice', roles: ['admin']},
];
