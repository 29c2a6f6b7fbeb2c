import { NativeModules } from 'react-native';
import { getBundleUrl } from './getBundleUrl';

test('returns the script URL of the SourceCode module', () => {
  const scriptURL = 'http://10.0.2.2:8081/index.bundle';
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(getBundleUrl()).toBe(scriptURL);
});
