import {normalizeWebsiteUrl} from '~domain/website';

describe('normalizeWebsiteUrl', () => {
  it.each([
    ['example.com', 'https://example.com'],
    ['  www.example.com/about\n', 'https://www.example.com/about'],
    ['http://example.com', 'http://example.com'],
    ['HTTPS://example.com/Path', 'https://example.com/Path'],
    ['example.com:8080', 'https://example.com:8080'],
    ['\u200eexample.com\u200e', 'https://example.com'],
    ['müller-bau.example', 'https://müller-bau.example'],
    ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080/'],
  ])('converts %j to %s', (text, expected) => {
    expect(normalizeWebsiteUrl(text)).toBe(expected);
  });

  it.each([
    '',
    'not a url',
    'plumber',
    'https://',
    'https:///example.com',
    'example..com',
    'example,com',
    'sam@example.com',
    'mailto:sam@example.com',
    'tel:0400000111',
    'data:text/html,hello',
    'ftp://example.com',
    'file:///notes.txt',
    'https://user:secret@example.com',
  ])('returns null for %j', text => {
    expect(normalizeWebsiteUrl(text)).toBeNull();
  });
});
