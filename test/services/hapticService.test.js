import {nativeHaptics} from '../support/native';
import {createHapticService} from '~services/hapticService';

it('triggers one impact', () => {
  createHapticService().triggerImpact();

  expect(nativeHaptics.triggeredTypes).toEqual(['impactMedium']);
});
