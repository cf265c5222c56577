import {buildCallUrl, buildEmailUrl, buildTextUrl} from '~domain/contactLinks';

describe('buildCallUrl', () => {
  it.each([
    ['(02) 5550 1234', 'tel:0255501234'],
    ['+61 400 000 111', 'tel:+61400000111'],
  ])('converts %s to %s', (number, expected) => {
    expect(buildCallUrl(number)).toBe(expected);
  });
});

describe('buildTextUrl', () => {
  it('returns an sms URL with digits only', () => {
    expect(buildTextUrl('0400 000 111')).toBe('sms:0400000111');
  });
});

describe('buildEmailUrl', () => {
  it.each([
    ['sam@example.com', 'mailto:sam@example.com'],
    ['sam+quotes@example.com', 'mailto:sam%2Bquotes@example.com'],
    ['r&j@example.com?cc=jo', 'mailto:r%26j@example.com%3Fcc%3Djo'],
    ['zoë@example.com', 'mailto:zo%C3%AB@example.com'],
  ])('converts %s to %s', (email, expected) => {
    expect(buildEmailUrl(email)).toBe(expected);
  });
});
