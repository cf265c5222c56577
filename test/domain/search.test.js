import fc from 'fast-check';
import {buildSearchText, extractExcerpt, filterByQuery} from '~domain/search';
import {assertProperty} from '../support/arbitraries';

describe('filterByQuery', () => {
  const items = ['sam reed', 'jo reed', 'sam walsh'];
  const searchItems = query => filterByQuery(items, query, item => item);

  it.each(['', '  '])('returns the same array for %j', query => {
    expect(searchItems(query)).toBe(items);
  });

  it.each([
    ['sam', ['sam reed', 'sam walsh']],
    ['reed sam', ['sam reed']],
    ['jo walsh', []],
    ['+', items],
    ['[a-z]*', []],
  ])('keeps the items that have every word of %j', (query, expected) => {
    expect(searchItems(query)).toEqual(expected);
  });

  it('keeps the order of items that match as a phone number or as words', () => {
    const texts = [
      '3/18 wattle st',
      '0400318000',
      '0400000111',
      '18 tallow lane 2203',
    ];

    expect(filterByQuery(texts, '3/18', text => text)).toEqual([
      '3/18 wattle st',
      '0400318000',
      '18 tallow lane 2203',
    ]);
  });

  it('does not depend on earlier queries', () => {
    const text = fc.string({
      unit: fc.constantFrom('a', 'b', '1', ' '),
      maxLength: 4,
    });
    const getText = item => item;

    assertProperty(fc.array(text), fc.array(text), (texts, queries) => {
      queries.forEach(query => {
        expect(filterByQuery(texts, query, getText)).toEqual(
          filterByQuery([...texts], query, getText),
        );
      });
    });
  });
});

describe('buildSearchText', () => {
  it('separates the values and omits nulls', () => {
    expect(buildSearchText(['Zoë', null, 'Ryde'])).toBe('zoe\n\nryde');
  });
});

describe('extractExcerpt', () => {
  it.each([
    ['Has the side gate key', 'gate', 'Has the side gate key'],
    ['He has the old side gate key', 'gate', '…the old side gate key'],
    ['Tidy.\n\nMet at the café', 'cafe', '…Met at the café'],
  ])('starts %j just before %s', (text, term, expected) => {
    expect(extractExcerpt(text, [term])).toBe(expected);
  });

  it('ends after 24 words', () => {
    const text = `gate${' word'.repeat(40)}`;

    expect(extractExcerpt(text, ['gate'])).toBe(`gate${' word'.repeat(23)}…`);
  });
});
