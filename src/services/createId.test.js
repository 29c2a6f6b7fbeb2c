import { NativeModules } from 'react-native';

// Reproduces Hermes in a bridgeless app: no `crypto` before the module loads.
function loadWithoutCrypto() {
  delete global.crypto;
  global.RN$Bridgeless = true;
  return require('./createId');
}

test('formats bytes from the native generator as a version 4 UUID', () => {
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount =>
      Buffer.alloc(byteCount, 0xab).toString('base64'),
  };
  const { createId } = loadWithoutCrypto();

  expect(createId()).toBe('abababab-abab-4bab-abab-abababababab');
});
