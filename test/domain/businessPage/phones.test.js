import {buildBusinessJsonLd, parsePage} from './pages';

const parseNumbers = html => parsePage(html).phones.map(({number}) => number);

describe('business page phones', () => {
  it.each([
    '0400 000 111',
    '(02) 5550 1234',
    '+61 2 5550 1234',
    '1300 975 707',
    '0113 496 0000',
    '+44 (0)20 7946 0001',
    '(415) 555-0123',
    '415.555.0123',
    '1-800-555-0123',
  ])('finds %s in text, as written', number => {
    expect(parseNumbers(`<p>Call ${number} 7 days</p>`)).toEqual([number]);
  });

  it.each([
    ['an encoded target', '<a href="TEL:0400%20000%20111">Call</a>'],
    ['slashes after the scheme', "<a href='tel://0400 000 111'>Call</a>"],
    ['an international target', '<a href=tel:+61400000111>0400 000 111</a>'],
    ['an outdated target', '<a href="tel:4155550123">0400 000 111</a>'],
  ])('reads a link with %s', (_, html) => {
    expect(parseNumbers(html)).toEqual(['0400 000 111']);
  });

  it('orders numbers by source, not by position', () => {
    const html = `<p>0400 000 333</p><a href="tel:0400000222">Call</a>
      ${buildBusinessJsonLd({telephone: '0400 000 111'})}`;

    expect(parseNumbers(html)).toEqual([
      '0400 000 111',
      '0400000222',
      '0400 000 333',
    ]);
  });

  it('keeps the first three numbers', () => {
    const html = '0400 000 111, 0400 000 222, 0400 000 333, 0400 000 444';

    expect(parseNumbers(html)).toEqual([
      '0400 000 111',
      '0400 000 222',
      '0400 000 333',
    ]);
  });

  it('keeps only the formatted spelling of a repeated number', () => {
    const html = `${buildBusinessJsonLd({
      telephone: '+61400000111',
    })}<p>0400 000 111</p>`;

    expect(parseNumbers(html)).toEqual(['0400 000 111']);
  });

  it('keeps a number shared by phone and fax', () => {
    expect(parseNumbers('Tel/Fax: 02 5550 1234')).toEqual(['02 5550 1234']);
  });

  it.each([
    ['a fax link', 'Fax: <a href="tel:0255501234">02 5550 1234</a>'],
    ['a fax number under its label', '<dt>Fax</dt><dd>02 5550 1234</dd>'],
    ['a licence number', 'Licence No. 0255501234'],
    ['a format hint', 'Ten digits, e.g. (415) 555-0123'],
    ['a date and time', 'Posted 01.02.2026 10:30'],
    ['sequential digits', '<a href="tel:123-456-7890">Call</a>'],
    ['repeated digits', 'Call 07777777777'],
    ['a target without digits', '<a href="tel:%PHONE%">Call</a>'],
    ['a designer credit', 'Site by Pixel, <a href="tel:0400000111">call</a>'],
  ])('ignores %s', (_, html) => {
    expect(parseNumbers(html)).toEqual([]);
  });

  it.each([
    ['0400 000 111', 'Mobile'],
    ['+44 7700 900123', 'Mobile'],
    ['Cell: 415-555-0123', 'Mobile'],
    ['After hours: 0400 000 111', 'After hours'],
    ['02 5550 1234', 'Work'],
  ])('labels "%s" as %s', (html, expectedLabel) => {
    expect(parsePage(html).phones[0].label).toBe(expectedLabel);
  });
});
