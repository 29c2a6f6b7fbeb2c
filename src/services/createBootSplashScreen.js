import BootSplash from 'react-native-bootsplash';

/** @returns {import('./interfaces').SplashScreen} */
export function createBootSplashScreen() {
  return { hideSplash: () => BootSplash.hide({ fade: true }) };
}
