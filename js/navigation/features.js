// One line for each feature, in alphabetical order. routes.js describes what a feature exports.
export * as auth from '../auth/routes';
export * as notifications from '../notifications/routes';
export * as settings from '../settings/routes';
