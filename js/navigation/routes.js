/**
 * A feature's routes.js may export:
 * - `screens`: `[{name, component, title, roles, options?, isInitial?}]`; `isInitial` is for a role without tabs
 * - `tabs`: `[{name, component, roles?, useBadgeCount?}]`, where `name` is a key of `TABS`
 * - `sessionComponents`: `[{component, roles}]`, mounted once for the session and rendering nothing
 * - `cleanUp({device})`: runs at sign-out, on a 401 and when the member's access changes
 *
 * `roles` holds 'patient', 'optometrist', 'admin', 'noPractice' or 'signedOut'.
 */

const TABS = {
  AppointmentsTab: {title: 'Appointments', icon: 'calendar-month-outline'},
  CareTab: {title: 'My care', icon: 'eye-outline'},
  ScheduleTab: {title: 'Schedule', icon: 'calendar-month-outline'},
  PatientsTab: {title: 'Patients', icon: 'account-multiple-outline'},
  AvailabilityTab: {title: 'Availability', icon: 'clock-outline'},
  MessagesTab: {title: 'Messages', icon: 'email-outline'},
  PracticeTab: {title: 'Practice', icon: 'store-outline'},
  SettingsTab: {title: 'Settings', icon: 'cog-outline'},
};

const TAB_NAMES_BY_ROLE = {
  patient: ['AppointmentsTab', 'CareTab', 'MessagesTab', 'SettingsTab'],
  optometrist: ['ScheduleTab', 'PatientsTab', 'AvailabilityTab', 'SettingsTab'],
  admin: ['ScheduleTab', 'PatientsTab', 'MessagesTab', 'PracticeTab', 'SettingsTab'],
};

export function getRoutesForRole(features, role) {
  const collect = (exportName) => features.flatMap((feature) => feature[exportName] ?? []);
  const isAllowed = ({roles}) => roles.includes(role);
  const featureTabs = collect('tabs').filter((tab) => !tab.roles || isAllowed(tab));

  return {
    screens: collect('screens').filter(isAllowed),
    sessionComponents: collect('sessionComponents').filter(isAllowed),
    tabs: (TAB_NAMES_BY_ROLE[role] ?? []).flatMap((name) =>
      featureTabs.filter((tab) => tab.name === name).map((tab) => ({...TABS[name], ...tab})),
    ),
  };
}
