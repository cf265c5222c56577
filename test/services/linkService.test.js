import {nativeLinking, resetNativeFakes} from '../support/native';
import {createLinkService} from '~services/linkService';

const links = createLinkService();

beforeEach(resetNativeFakes);

it('opens a URL', async () => {
  await links.openUrl('tel:0400000111');

  expect(nativeLinking.openedUrls).toEqual(['tel:0400000111']);
});

it('rejects when no app handles the URL', async () => {
  nativeLinking.handledSchemes = [];

  await expect(links.openUrl('tel:0400000111')).rejects.toThrow('Unable');
});

it('rejects instead of throwing for an empty URL', async () => {
  await expect(links.openUrl('')).rejects.toThrow('Invalid URL');
});

it('opens the system settings', async () => {
  await links.openSettings();

  expect(nativeLinking.settingsOpenCount).toBe(1);
});
