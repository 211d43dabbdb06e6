import {STAFF_ROLES} from '../utilities/roles';
import {ExamCorrectionScreen} from './ExamCorrectionScreen';
import {ExamDetailsScreen} from './ExamDetailsScreen';
import {ExamFormScreen} from './ExamFormScreen';

export const screens = [
  {name: 'ExamForm', component: ExamFormScreen, title: 'New exam', roles: STAFF_ROLES},
  {name: 'ExamDetails', component: ExamDetailsScreen, title: 'Exam', roles: STAFF_ROLES},
  {name: 'ExamCorrection', component: ExamCorrectionScreen, title: 'Correct exam', roles: STAFF_ROLES},
];
