const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';

/** Data written by a later release, which this one must not touch. */
export class NewerFormatError extends Error {
  constructor(storedVersion) {
    super(
      `Stored format version ${storedVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
    this.name = 'NewerFormatError';
  }
}

/** Records the version in a new store, and refuses a newer one. */
export function checkFormatVersion(keyValueStore) {
  const storedVersion = keyValueStore.getString(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    keyValueStore.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
}
