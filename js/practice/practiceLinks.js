/** The sections of the Practice tab. A link is `{route, icon, title, subtitle, isOwnerOnly?}`. */
export const PRACTICE_LINK_GROUPS = [
  {
    title: 'Activity',
    links: [
      {route: 'Overview', icon: 'chart-bar', title: 'Overview', subtitle: 'Visits, no-shows and booked hours'},
      {route: 'Recalls', icon: 'calendar-refresh-outline', title: 'Recalls', subtitle: 'Who is due for an exam'},
      {route: 'Waitlist', icon: 'bell-outline', title: 'Waitlist', subtitle: 'Who wants an earlier time'},
    ],
  },
  {
    title: 'Booking',
    links: [
      {route: 'Services', icon: 'glasses', title: 'Services', subtitle: 'What patients can book'},
      {
        route: 'Optometrists',
        icon: 'account-eye-outline',
        title: 'Optometrists',
        subtitle: 'Profiles and weekly hours',
      },
      {route: 'Invites', icon: 'email-plus-outline', title: 'Invites', subtitle: 'Codes for patients and staff'},
    ],
  },
  {
    title: 'Patient data',
    links: [
      {
        route: 'ImportPatients',
        icon: 'account-arrow-down-outline',
        title: 'Import patients',
        subtitle: 'From a CSV or Excel file',
      },
      {
        route: 'InvitePatients',
        icon: 'email-multiple-outline',
        title: 'Email all patients a code',
        subtitle: 'For those without an account',
      },
      {
        route: 'Duplicates',
        icon: 'account-multiple-check-outline',
        title: 'Duplicate records',
        subtitle: 'Compare and merge',
      },
      {
        route: 'PracticeExport',
        icon: 'tray-arrow-down',
        title: 'Export practice',
        subtitle: 'All your data, as CSV files',
        isOwnerOnly: true,
      },
    ],
  },
  {
    title: 'Administration',
    links: [
      {
        route: 'PracticeSettings',
        icon: 'store-outline',
        title: 'Practice details',
        subtitle: 'Contact and booking rules',
      },
      {route: 'Staff', icon: 'badge-account-outline', title: 'Staff accounts', subtitle: 'Roles and access'},
    ],
  },
];
