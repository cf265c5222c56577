import {isValidEmail} from '~domain/email';

describe('isValidEmail', () => {
  it.each([
    'sam@example.com',
    'Sam.Reed+quotes@mail.example.com.au',
    "o'brien@example.ie",
    'zoë@müller-bau.example',
  ])('accepts %s', text => {
    expect(isValidEmail(text)).toBe(true);
  });

  it.each([
    '',
    'sam',
    'sam@',
    '@example.com',
    'sam@example',
    'sam@example.',
    'sam@example..com',
    'sam@example,com',
    'sam@@example.com',
    'sam reed@example.com',
    'mailto:sam@example.com',
    'Sam <sam@example.com>',
    'sam@example.com;jo@example.com',
  ])('rejects %j', text => {
    expect(isValidEmail(text)).toBe(false);
  });

  it('rejects an address over 254 characters', () => {
    expect(isValidEmail(`${'a'.repeat(243)}@example.com`)).toBe(false);
  });
});
