import {CompareRecordsScreen} from './CompareRecordsScreen';
import {DuplicatesScreen} from './DuplicatesScreen';

export const screens = [
  {name: 'Duplicates', component: DuplicatesScreen, title: 'Duplicate records', roles: ['admin']},
  {name: 'CompareRecords', component: CompareRecordsScreen, title: 'Compare records', roles: ['admin']},
];
