import { createSettableClock } from '../../dev/standIns/createSettableClock';
import { TEST_NOW, createTestRuntime } from '../createTestServices';

/** Returns a PickedFile that decodes its bytes as the phone's does. */
export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return { byteCount: bytes.length, readText: async () => bytes.toString() };
}

/** Starts a runtime in Berlin, with shortcuts for the transfer actions. */
export function createTransferRuntime(overrides) {
  const clock = createSettableClock({
    now: TEST_NOW,
    timeZone: 'Europe/Berlin',
  });
  const runtime = createTestRuntime({ clock, ...overrides });
  const { services, database, getState } = runtime;

  function planImport(content, onProgress) {
    services.fileService.pickedFile = createPickedFile(content);
    return getState().prepareImport(onProgress);
  }

  return {
    ...runtime,
    planImport,
    async importText(content) {
      return getState().applyImport(await planImport(content));
    },
    async exportText() {
      await getState().exportCsv();
      return services.fileService.sharedFiles.at(-1).content;
    },
    readAllEntries: () =>
      database.listDrinkDays().flatMap(key => database.readDayEntries(key)),
  };
}

/** Returns a file with the two required columns and the given lines. */
export function createCsv(...lines) {
  return ['taken_at,amount_ml', ...lines].join('\n');
}

/** Returns a distinct UUID for each `number`. */
export function createUuid(number) {
  return `abcdef00-0000-4000-8000-${String(number).padStart(12, '0')}`;
}
