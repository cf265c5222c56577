import BootSplash from 'react-native-bootsplash';

export const createSplashService = () => ({
  hide: () => BootSplash.hide({fade: true}),
});
