import { confirmationProblem, passwordProblem } from '@/features/protectPdf/services/passwordRules';

import { fc } from './property';

test.each(['abcd', '    ', '--help', 'x'.repeat(32), 'e\u0301'.repeat(32), '🔑'.repeat(31)])(
  '%s is allowed',
  (text) => {
    expect(passwordProblem(text)).toBeUndefined();
  },
);

test.each([
  ['abc', /4 to 32/],
  ['🔑🔑', /4 to 32/],
  ['x'.repeat(33), /4 to 32/],
  ['🔑'.repeat(32), /emoji/],
  ['ab\0cd', /line breaks/],
])('%j is refused', (text, reason) => {
  expect(passwordProblem(text)).toMatch(reason);
});

test('an allowed password fits the 127 bytes that a PDF holds', () => {
  const anyPassword = fc.string({ unit: 'binary', minLength: 28, maxLength: 34 });
  fc.assert(
    fc.property(anyPassword, (text) => Boolean(passwordProblem(text)) || Buffer.byteLength(text.normalize()) <= 127),
  );
});

test('the confirmation matches however its accents are composed, and in nothing else may it differ', () => {
  expect(confirmationProblem('caf\u00e9', 'cafe\u0301')).toBeUndefined();
  expect(confirmationProblem('café', 'café ')).toBe('Passwords don’t match');
});
