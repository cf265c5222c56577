import appJson from '../../app.json';
import packageJson from '../../package.json';

it('has the version in package.json', () => {
  expect(appJson.version).toBe(packageJson.version);
});
