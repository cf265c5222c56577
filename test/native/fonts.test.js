import {FONTS} from '~theme/typography';
import {listFiles} from './projectFiles';

describe('assets/fonts', () => {
  it('has one file for each fontFamily in the theme', () => {
    const expectedFiles = Object.values(FONTS).map(name => `${name}.ttf`);

    expect(listFiles('assets/fonts')).toEqual(expectedFiles.sort());
  });
});
