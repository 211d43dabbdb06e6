// One line for each feature, in alphabetical order. routes.js describes what a feature exports.
export * as auth from '../auth/routes';
