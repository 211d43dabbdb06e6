import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {AppState, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';

const CONNECTION_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;
const PHOTO_MAX_PIXELS = 2048;

async function removeDirectory(directory) {
  // On Android, `unlink` rejects for a missing path.
  if (await BlobUtil.fs.exists(directory)) {
    await BlobUtil.fs.unlink(directory);
  }
}

/** On Android, `Share.open` can resolve while the receiving app is in front and has yet to read the file. */
async function removeDirectoryInForeground(directory) {
  if (AppState.currentState === 'active') {
    await removeDirectory(directory);
    return;
  }
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      subscription.remove();
      removeDirectory(directory);
    }
  });
}

async function pickSpreadsheetDocument() {
  // Android's document providers report a CSV file under many MIME types.
  const textTypes = Platform.OS === 'android' ? ['text/*', 'application/csv', types.xls] : [types.csv, types.plainText];
  try {
    const [spreadsheet] = await pick({type: [...textTypes, types.xlsx]});
    return spreadsheet;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickPhoto() {
  // These options also convert HEIC to JPEG and keep the upload small.
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    maxWidth: PHOTO_MAX_PIXELS,
    maxHeight: PHOTO_MAX_PIXELS,
    quality: 0.9,
  });
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new Error(`The photo picker failed with errorCode "${errorCode}": ${errorMessage}`);
  }
  const [{uri, type, fileName, fileSize}] = assets;
  return {name: fileName, size: fileSize, uri, formDataValue: {uri, name: fileName, type}};
}

async function downloadFile({url, headers, path}) {
  const request = BlobUtil.config({path, timeout: CONNECTION_TIMEOUT_MS}).fetch('GET', url, headers);
  // On Android, the library applies no read timeout to a download.
  const timer = setTimeout(() => request.cancel(), DOWNLOAD_TIMEOUT_MS);
  try {
    const {status} = (await request).info();
    if (status !== 200) {
      throw Object.assign(new Error(`Download failed with HTTP status ${status}`), {status});
    }
  } finally {
    clearTimeout(timer);
  }
}

export function createFiles() {
  const rootDirectory = `${BlobUtil.fs.dirs.CacheDir}/transfers`;
  // Deletes the files of a process that was terminated during a transfer.
  const startupCleanup = removeDirectory(rootDirectory);

  async function createTemporaryDirectory() {
    await startupCleanup;
    const directory = `${rootDirectory}/${uuid.v4()}`;
    await BlobUtil.fs.mkdir(directory);
    return directory;
  }

  async function pickSpreadsheet() {
    const spreadsheet = await pickSpreadsheetDocument();
    if (!spreadsheet) {
      return null;
    }
    // A cloud provider's `content:` URI has no reliable length, which a multipart upload needs.
    const [copy] = await keepLocalCopy({
      files: [{uri: spreadsheet.uri, fileName: 'spreadsheet'}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`Copying the picked file failed: ${copy.copyError}`);
    }
    const temporaryDirectory = await createTemporaryDirectory();
    const path = `${temporaryDirectory}/spreadsheet`;
    await BlobUtil.fs.mv(decodeURI(copy.localUri.replace('file://', '')), path);

    const name = spreadsheet.name ?? 'spreadsheet';
    // React Native on Android refuses a file part without a type.
    const type = spreadsheet.type ?? 'application/octet-stream';
    const {size} = await BlobUtil.fs.stat(path);
    return {
      name,
      size: Number(size),
      formDataValue: {uri: encodeURI(`file://${path}`), name, type},
      temporaryDirectory,
    };
  }

  async function discardPickedFile({temporaryDirectory}) {
    if (temporaryDirectory) {
      await removeDirectory(temporaryDirectory);
    }
  }

  async function shareDownload({url, headers, fileName, mimeType}) {
    const directory = await createTemporaryDirectory();
    const path = `${directory}/${fileName.replace(/[/\\:*?"<>|#%]/g, '-')}`;
    try {
      await downloadFile({url, headers, path});
      await Share.open({url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false});
    } finally {
      await removeDirectoryInForeground(directory);
    }
  }

  return {pickSpreadsheet, pickPhoto, discardPickedFile, shareDownload};
}
