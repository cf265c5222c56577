import appJson from '../../app.json';
import packageJson from '../../package.json';
import {findMatches, hasFile, listFiles} from './projectFiles';

const PROJECT = 'ios/Pegboard.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Pegboard/Info.plist';
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

describe('iOS project', () => {
  it('has usage descriptions only for Contacts and the linked Photos framework', () => {
    expect(findMatches(INFO_PLIST, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSContactsUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('starts the component named in app.json', () => {
    const moduleNames = findMatches(
      'ios/Pegboard/SceneDelegate.swift',
      /withModuleName: "(.+)"/g,
    );

    expect(moduleNames).toEqual([appJson.name]);
  });

  it('has the version in package.json', () => {
    expect(findMatches(PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([
      packageJson.version,
    ]);
  });

  it('packages every font in assets/fonts', () => {
    expect(findMatches(PROJECT, /(\S+\.ttf) in Resources \*\/,/g)).toEqual(
      listFiles('assets/fonts'),
    );
  });

  it('registers the text fonts and the icon font', () => {
    const expectedFonts = [
      ...listFiles('assets/fonts'),
      ...listFiles(ICON_FONT_DIRECTORY),
    ].sort();

    expect(findMatches(INFO_PLIST, /<string>(.+\.ttf)</g)).toEqual(
      expectedFonts,
    );
  });

  it.each(findMatches(PROJECT, /path = "?((?:Pegboard|\.\.)\/[^";]+)/g))(
    'references %s, which exists',
    relativePath => {
      expect(hasFile(`ios/${relativePath}`)).toBe(true);
    },
  );
});
