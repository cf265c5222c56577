import {nativeClipboard, resetNativeFakes} from '../support/native';
import {createClipboardService} from '~services/clipboardService';

const clipboard = createClipboardService();

beforeEach(resetNativeFakes);

it('reads text', async () => {
  nativeClipboard.text = 'example.com';

  expect(await clipboard.readText()).toBe('example.com');
});

it('reads a non-text item as empty text', async () => {
  nativeClipboard.text = null;

  expect(await clipboard.readText()).toBe('');
});

it('writes text', () => {
  clipboard.writeText('0400 000 111');

  expect(nativeClipboard.text).toBe('0400 000 111');
});
