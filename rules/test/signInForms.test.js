import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInFault } from '../signInForms.js';

test('a sign-in form stops only what is plainly unfinished', () => {
  const cases = [
    ['code', ' ', 'required'],
    ['lastName', ' O’Neil ', undefined],
    ['password', '', 'required'],
    ['password', '          ', undefined],
    ['email', 'anna@example', 'email_format'],
    ['email', ' Anna@example.com ', undefined],
    ['otp', '12345', 'six_digits'],
    ['otp', '012345', undefined],
  ];
  for (const [field, text, code] of cases) assert.equal(signInFault(field, text)?.code, code, text);
});
