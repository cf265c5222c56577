import {collapseWhitespace, normalizeText, truncateText} from '~domain/text';

describe('normalizeText', () => {
  it.each([
    ['Zoë Núñez', 'zoe nunez'],
    ['Zoe\u0308', 'zoe'],
    ["O'Brien", 'obrien'],
    ['O’Brien', 'obrien'],
    ['O´Brien', 'obrien'],
    ['O`Brien', 'obrien'],
    ['Łukasz Søren Weiß', 'lukasz soren weiss'],
    ['Đặng', 'dang'],
    ['İbrahim Yılmaz', 'ibrahim yilmaz'],
    ['ΝΊΚΟΣ', 'νικοσ'],
    ['ＳＡＭ', 'sam'],
    ['𝐒𝐚𝐦', 'sam'],
    ['水道屋 🔧', '水道屋 🔧'],
  ])('converts %s to %s', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('collapseWhitespace', () => {
  it('leaves one space between words and none around them', () => {
    expect(collapseWhitespace(' Sam\u00a0\n Reed\t')).toBe('Sam Reed');
  });
});

describe('truncateText', () => {
  it.each([
    ['Sam', 3, 'Sam'],
    ['Sam Reed', 5, 'Sam R'],
    ['Sam Reed', 4, 'Sam'],
    ['Sam🔧', 4, 'Sam'],
    ['Sam🔧', 5, 'Sam🔧'],
  ])('cuts %s at %i code units to %s', (text, maxLength, expected) => {
    expect(truncateText(text, maxLength)).toBe(expected);
  });
});
