import {buildPhones, buildTradie} from '~dev/samples/builders';
import {findDuplicateTradie} from '~domain/duplicates';

const sam = buildTradie({phones: buildPhones('02 5550 1234', '0400 000 111')});

describe('findDuplicateTradie', () => {
  it.each([
    '0400000111',
    '0400-000-111',
    '+61 400 000 111',
    '+61 (0)400 000 111',
    '+61 0400 000 111',
    '61400000111',
    '\u202d0400\u00a0000\u00a0111\u202c',
  ])('returns the tradie and the saved number for %j', number => {
    expect(findDuplicateTradie([sam], {phones: buildPhones(number)})).toEqual({
      tradie: sam,
      number: '0400 000 111',
    });
  });

  it('checks every number of the new tradie', () => {
    const phones = buildPhones('0499 999 999', '(02) 5550 1234');

    expect(findDuplicateTradie([sam], {phones}).number).toBe('02 5550 1234');
  });

  it.each([
    ['no numbers', []],
    ['an empty number', ['']],
    ['another number with the same ending', ['0411 000 111']],
  ])('returns null for %s', (_, numbers) => {
    expect(
      findDuplicateTradie([sam], {phones: buildPhones(...numbers)}),
    ).toBeNull();
  });

  it('does not match a tradie with itself', () => {
    expect(findDuplicateTradie([sam], sam)).toBeNull();
  });

  it('matches an edited tradie with a later one', () => {
    const jo = buildTradie({phones: buildPhones('+61400000111')});

    expect(findDuplicateTradie([sam, jo], sam).tradie).toBe(jo);
  });
});
