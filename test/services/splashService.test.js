import {nativeSplash} from '../support/native';
import {createSplashService} from '~services/splashService';

it('hides the splash screen', async () => {
  await createSplashService().hide();

  expect(nativeSplash.isVisible).toBe(false);
});
