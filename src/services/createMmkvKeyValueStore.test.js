import { createMMKV } from 'react-native-mmkv';
import { createMmkvKeyValueStore } from './createMmkvKeyValueStore';

// Under Jest, the library's createMMKV returns its own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

let store;

beforeEach(() => {
  createMMKV.mockClear();
  store = createMmkvKeyValueStore({ id: 'records' });
});

test('getString returns the value that was set', () => {
  store.set('unit', 'ml');

  expect(store.getString('unit')).toBe('ml');
});

test('getString returns undefined for a missing key', () => {
  expect(store.getString('unit')).toBeUndefined();
});

test('getAllKeys omits a removed key', () => {
  store.set('kept', '1');
  store.set('removed', '2');

  store.remove('removed');

  expect(store.getAllKeys()).toEqual(['kept']);
});

test('compact trims the file', () => {
  store.set('unit', 'ml');
  const trim = jest.spyOn(createMMKV.mock.results[0].value, 'trim');

  store.compact();

  expect(trim).toHaveBeenCalledTimes(1);
});

test('opens the file once, with recovery from a checksum failure', () => {
  store.set('unit', 'ml');
  store.getString('unit');

  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'records', recoveryStrategy: 'recover-on-error' }],
  ]);
});

test('a failure to open is thrown by the call and retried by the next', () => {
  createMMKV.mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance');
  });

  expect(() => store.getAllKeys()).toThrow('Failed to create MMKV instance');
  expect(store.getAllKeys()).toEqual([]);
});
