const JOURNAL_KEY = 'journal';

/** A stored value that is not JSON or does not have the expected shape. */
export class UnreadableValueError extends Error {
  constructor(key) {
    super(`The stored value of key "${key}" is unreadable`);
    this.name = 'UnreadableValueError';
    this.key = key;
  }
}

function parseValue(key, text, isValid) {
  try {
    const value = JSON.parse(text);
    if (isValid(value)) {
      return value;
    }
  } catch {
    // Reported below without the parser's message, which quotes the value.
  }
  throw new UnreadableValueError(key);
}

/**
 * Adds JSON values and all-or-nothing transactions to a key-value store.
 * A commit first saves the values that it will overwrite under one journal key,
 * and removes that key last. A journal that is still there belongs to a failed
 * or interrupted commit, which is rolled back.
 *
 * @param {import('../services/interfaces').KeyValueStore} keyValueStore
 */
export function createJournaledStore(keyValueStore) {
  // Values written by the open transaction; undefined marks a removal.
  const stagedValues = new Map();
  // Texts from before an incomplete commit; null marks an absent key. Reads use
  // them until the rollback succeeds.
  let previousTexts = new Map();

  function writeText(key, text) {
    if (text == null) {
      keyValueStore.remove(key);
    } else {
      keyValueStore.set(key, text);
    }
  }

  function closeJournal() {
    keyValueStore.remove(JOURNAL_KEY);
    previousTexts = new Map();
  }

  function rollBack() {
    if (previousTexts.size > 0) {
      previousTexts.forEach((text, key) => writeText(key, text));
      closeJournal();
    }
  }

  function commitStagedValues() {
    rollBack();
    const journal = Array.from(stagedValues.keys(), key => [
      key,
      keyValueStore.getString(key) ?? null,
    ]);
    keyValueStore.set(JOURNAL_KEY, JSON.stringify(journal));
    previousTexts = new Map(journal);
    stagedValues.forEach((value, key) => writeText(key, JSON.stringify(value)));
    closeJournal();
  }

  /** Returns undefined for an absent key. Throws UnreadableValueError. */
  function readValue(key, isValid) {
    if (stagedValues.has(key)) {
      return stagedValues.get(key);
    }
    const text = previousTexts.has(key)
      ? previousTexts.get(key)
      : keyValueStore.getString(key);
    return text == null ? undefined : parseValue(key, text, isValid);
  }

  return {
    readValue,

    /** Loads the journal of an interrupted commit. Call it before any read. */
    loadJournal() {
      previousTexts = new Map(readValue(JOURNAL_KEY, Array.isArray));
    },

    /** Lists every key, which takes time in proportion to the history. */
    listKeys() {
      const keys = new Set(keyValueStore.getAllKeys());
      previousTexts.forEach((text, key) =>
        text === null ? keys.delete(key) : keys.add(key),
      );
      return Array.from(keys);
    },

    /** Only within `runTransaction`. */
    writeValue(key, value) {
      stagedValues.set(key, value);
    },

    /** Only within `runTransaction`. */
    removeValue(key) {
      stagedValues.set(key, undefined);
    },

    /** Stores everything that `stageWrites` writes, or throws and stores none. */
    runTransaction(stageWrites) {
      try {
        stageWrites();
        commitStagedValues();
      } finally {
        stagedValues.clear();
      }
    },
  };
}
