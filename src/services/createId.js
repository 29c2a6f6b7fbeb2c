// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import { v4 as createRandomUuid } from 'uuid';

/** Returns a random lower-case UUID. */
export function createId() {
  return createRandomUuid();
}
