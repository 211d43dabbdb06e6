/** Creating an account and resetting a password are one flow that differs only in its wording. */
export const PURPOSES = {
  createAccount: {title: 'Create an account', passwordLabel: 'Choose a password', submitLabel: 'Create account'},
  resetPassword: {title: 'Reset your password', passwordLabel: 'New password', submitLabel: 'Save and sign in'},
};
