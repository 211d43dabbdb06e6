import {STAFF_ROLES} from '../utilities/roles';
import {MoveAppointmentScreen} from './MoveAppointmentScreen';
import {ScheduleScreen} from './ScheduleScreen';
import {StaffBookingScreen} from './StaffBookingScreen';

export const tabs = [{name: 'ScheduleTab', component: ScheduleScreen}];

export const screens = [
  {name: 'StaffBooking', component: StaffBookingScreen, title: 'Book a visit', roles: STAFF_ROLES},
  {name: 'MoveAppointment', component: MoveAppointmentScreen, title: 'Move visit', roles: STAFF_ROLES},
];
