import appJson from '../../app.json';
import packageJson from '../../package.json';
import {findMatches, hasFile, listFiles} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const APP_MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const PERMISSION = /"android\.permission\.(\w+)"/g;
const REMOVED_PERMISSION =
  /"android\.permission\.(\w+)"\s+tools:node="remove"/g;

// From the manifest inside the core AAR archive of @notifee/react-native 9.1.8.
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const getMergedPermissions = () => {
  const libraryManifests = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile);
  const declared = [APP_MANIFEST, ...libraryManifests].flatMap(manifest =>
    findMatches(manifest, PERMISSION),
  );
  const removed = findMatches(APP_MANIFEST, REMOVED_PERMISSION);
  return [...new Set([...declared, ...NOTIFEE_CORE_PERMISSIONS])]
    .filter(permission => !removed.includes(permission))
    .sort();
};

describe('Android project', () => {
  it('requests only the permissions that the app uses, libraries included', () => {
    expect(getMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('starts the component named in app.json', () => {
    const componentNames = findMatches(
      `${MAIN_DIRECTORY}/java/app/pegboard/MainActivity.kt`,
      /getMainComponentName\(\): String = "(.+)"/g,
    );

    expect(componentNames).toEqual([appJson.name]);
  });

  it('has the version in package.json', () => {
    const versions = findMatches(
      'android/app/build.gradle',
      /versionName "(.+)"/g,
    );

    expect(versions).toEqual([packageJson.version]);
  });

  it('packages every font in assets/fonts', () => {
    expect(listFiles(`${MAIN_DIRECTORY}/assets/fonts`)).toEqual(
      listFiles('assets/fonts'),
    );
  });
});
