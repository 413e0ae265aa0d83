import {normalizeEmail, parseCodeInput} from '../../../src/workflows/account/signInInput';

it.each([' You@Example.COM ', 'you@example.com\n', '\u00A0you＠example.com'])(
  'normalizes the address %j',
  text => {
    expect(normalizeEmail(text)).toBe('you@example.com');
  },
);

it.each(['482 917', ' 482-917\n', '４８２９１７', 'Your code is 482917. It works for 10 minutes.'])(
  'reads the code from the pasted text %j',
  text => {
    expect(parseCodeInput('', text)).toBe('482917');
  },
);

it('appends a typed digit', () => {
  expect(parseCodeInput('48', '482')).toBe('482');
});

it('removes a deleted digit', () => {
  expect(parseCodeInput('482917', '48291')).toBe('48291');
});

it('ignores a typed letter', () => {
  expect(parseCodeInput('482917', '482917a')).toBe('482917');
});

it('replaces typed digits with a code that is pasted after them', () => {
  expect(parseCodeInput('11', '11482 917')).toBe('482917');
});

it('starts a new code when a digit follows a full one', () => {
  expect(parseCodeInput('111111', '1111114')).toBe('4');
});
