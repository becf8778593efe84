import { expect, test } from 'vitest';
import { parseCodeInput } from '../../domain/signInCode';

test.each([
  ['a typed digit', '04', '048', '048'],
  ['a deleted digit', '048', '04', '04'],
  ['a seventh digit', '048213', '0482139', '048213'],
  ['a code pasted with spaces', '', ' 048 213\n', '048213'],
  ['a pasted sentence', '', 'Enter 048213 in the app. It works for 10 minutes.', '048213'],
  ['a code pasted after typed digits', '99', '99048213', '048213'],
  ['autofill over its own first digits', '04', '048213', '048213'],
])('parses %s', (_name, previousCode, text, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
