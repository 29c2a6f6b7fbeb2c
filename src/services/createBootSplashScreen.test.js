import BootSplash from 'react-native-bootsplash';
import { createBootSplashScreen } from './createBootSplashScreen';

jest.mock('react-native-bootsplash', () => ({
  hide: jest.fn().mockResolvedValue(),
}));

test('hideSplash fades the splash screen out', async () => {
  await createBootSplashScreen().hideSplash();

  expect(BootSplash.hide.mock.calls).toEqual([[{ fade: true }]]);
});
