import {ExamsTab, NewExamButton} from '../../exams/ExamsTab';
import {canWritePlans, NewPlanButton, PlansTab} from '../../plans/PlansTab';
import {PrescriptionsTab} from '../../prescriptions/PrescriptionList';
import {AddHistoryButton, HistoryTab} from '../history/HistoryTab';
import {BookVisitButton, VisitsTab} from './VisitsTab';

/**
 * `component` gets `{patient, record, header}` and renders a PagedList with that `header`, which may be null.
 * `footer` gets `{patient}` and renders the tab's main action. `hasFooter(session)` can hide it.
 */
export const RECORD_TABS = [
  {value: 'exams', label: 'Exams', component: ExamsTab, footer: NewExamButton},
  {value: 'history', label: 'History', component: HistoryTab, footer: AddHistoryButton},
  {value: 'plans', label: 'Plans', component: PlansTab, footer: NewPlanButton, hasFooter: canWritePlans},
  {value: 'prescriptions', label: 'Rx', component: PrescriptionsTab},
  {value: 'visits', label: 'Visits', component: VisitsTab, footer: BookVisitButton},
];
