import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile as openFilePicker,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

// react-native-share's Android FileProvider exposes only the cache directory.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/transfers`;
const PICKED_FILE_PATH = `${TEMPORARY_DIRECTORY}/picked-file`;

// Android's document providers disagree on the type of a CSV file, and the iOS
// picker does not understand a wildcard subtype.
const PICKER_MIME_TYPES = Platform.select({
  android: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
  ios: ['text/csv', 'text/tab-separated-values', 'text/plain'],
});

/** @returns {import('./interfaces').FileService} */
export function createDeviceFileService() {
  return {
    shareFile,
    pickFile,
    removeSharedFiles: () => removeIfExists(TEMPORARY_DIRECTORY),
  };
}

// The file stays afterwards, because the receiving app may still be reading it.
async function shareFile({ name, mimeType, content, encoding }) {
  const filePath = `${TEMPORARY_DIRECTORY}/${name}`;
  await mkdir(TEMPORARY_DIRECTORY);
  await writeFile(filePath, content, encoding);
  await Share.open({
    url: `file://${encodeURI(filePath)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

async function pickFile() {
  const [uri] = await openFilePicker({ mimeTypes: PICKER_MIME_TYPES });
  if (!uri) {
    return null;
  }

  // `stat` fails on most Android content:// URIs, and `readFile` on every iOS
  // bookmark:// URI. `copyFile` accepts both, and copies outside JavaScript.
  await mkdir(TEMPORARY_DIRECTORY);
  await removeIfExists(PICKED_FILE_PATH);
  await copyFile(uri, PICKED_FILE_PATH);
  const { size } = await stat(PICKED_FILE_PATH);
  return {
    byteCount: size,
    readText: () => readFile(PICKED_FILE_PATH, 'utf8'),
  };
}

async function removeIfExists(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
