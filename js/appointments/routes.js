import {AppointmentDetailsScreen} from './AppointmentDetailsScreen';
import {removeLinkedEvents} from './calendar/calendarEvents';
import {CalendarSynchronizer} from './calendar/CalendarSynchronizer';
import {MyAppointmentsScreen} from './MyAppointmentsScreen';
import {RescheduleScreen} from './RescheduleScreen';

const roles = ['patient'];

export const tabs = [{name: 'AppointmentsTab', component: MyAppointmentsScreen, roles}];

export const screens = [
  {name: 'AppointmentDetails', component: AppointmentDetailsScreen, title: 'Appointment', roles},
  {name: 'Reschedule', component: RescheduleScreen, title: 'Reschedule', roles},
];

export const sessionComponents = [{component: CalendarSynchronizer, roles}];

export function cleanUp({device}) {
  return removeLinkedEvents(device);
}
