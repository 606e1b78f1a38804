export const signIn = {
  no_active_stay: 'No active stay found for these details',
  bad_credentials: 'That username and password don’t match',
  wrong_password: 'That isn’t your current password',
  six_digits: 'Enter all six digits',
};
