// One line for each feature, in alphabetical order. routes.js describes what a feature exports.
export * as appointments from '../appointments/routes';
export * as auth from '../auth/routes';
export * as availability from '../availability/routes';
export * as booking from '../booking/routes';
export * as care from '../care/routes';
export * as duplicates from '../duplicates/routes';
export * as exams from '../exams/routes';
export * as imports from '../imports/routes';
export * as messages from '../messages/routes';
export * as notifications from '../notifications/routes';
export * as overview from '../overview/routes';
export * as patients from '../patients/routes';
export * as plans from '../plans/routes';
export * as practice from '../practice/routes';
export * as prescriptions from '../prescriptions/routes';
export * as schedule from '../schedule/routes';
export * as settings from '../settings/routes';
