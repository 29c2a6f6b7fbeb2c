import { createMemoryKeyValueStore } from '../dev/standIns/createMemoryKeyValueStore';

/** An in-memory store whose writes can fail, and which records its reads. */
export function createFaultyKeyValueStore() {
  const memoryStore = createMemoryKeyValueStore();
  const readKeys = [];
  let allowedWriteCount = Infinity;

  const guardWrite =
    write =>
    (...parameters) => {
      if (allowedWriteCount <= 0) {
        throw new Error('Injected write failure');
      }
      allowedWriteCount -= 1;
      write(...parameters);
    };

  return {
    ...memoryStore,
    readKeys,
    getString(key) {
      readKeys.push(key);
      return memoryStore.getString(key);
    },
    set: guardWrite(memoryStore.set),
    remove: guardWrite(memoryStore.remove),
    /** Lets `writeCount` writes succeed, then fails every later one. */
    failAfterWrites(writeCount) {
      allowedWriteCount = writeCount;
    },
    stopFailing() {
      allowedWriteCount = Infinity;
    },
  };
}
