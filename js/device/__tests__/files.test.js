import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {AppState} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';

import {createFiles} from '../files';

const mockPaths = new Set();

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => {
  const listDescendants = (directory) => [...mockPaths].filter((path) => path.startsWith(`${directory}/`));
  return {
    config: jest.fn(),
    fs: {
      dirs: {CacheDir: '/cache'},
      exists: async (directory) => listDescendants(directory).length > 0,
      mkdir: async () => {},
      mv: async (source, destination) => mockPaths.delete(source) && mockPaths.add(destination),
      stat: async () => ({size: 120}),
      unlink: async (directory) => listDescendants(directory).forEach((path) => mockPaths.delete(path)),
    },
  };
});

const DOWNLOAD = {
  url: 'https://example.com/prescriptions/1/pdf',
  headers: {Authorization: 'Bearer abc'},
  fileName: 'Bélanger 1/2.pdf',
  mimeType: 'application/pdf',
};

/** The library writes the response body to `path` whatever the status is. An undefined `status` never completes. */
function mockResponse(status) {
  const fetch = jest.fn(() => {
    mockPaths.add(BlobUtil.config.mock.lastCall[0].path);
    let cancel;
    const request = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      if (status) {
        resolve({info: () => ({status})});
      }
    });
    return Object.assign(request, {cancel});
  });
  BlobUtil.config.mockReturnValue({fetch});
  return fetch;
}

beforeEach(() => {
  mockPaths.clear();
  AppState.emitChange('active');
  Share.open.mockReset().mockResolvedValue({success: true});
});

test('deletes the files that a terminated process left', async () => {
  mockPaths.add('/cache/transfers/1/record.json').add('/cache/other/file');
  createFiles();
  await jest.advanceTimersByTimeAsync(0);
  expect([...mockPaths]).toEqual(['/cache/other/file']);
});

describe('shareDownload', () => {
  test('downloads with the headers and shares the file under a safe name', async () => {
    const fetch = mockResponse(200);
    await createFiles().shareDownload(DOWNLOAD);

    expect(fetch).toHaveBeenCalledWith('GET', DOWNLOAD.url, DOWNLOAD.headers);
    expect(Share.open.mock.lastCall[0]).toMatchObject({
      url: expect.stringMatching(/^file:\/\/\/cache\/transfers\/[^/]+\/B%C3%A9langer%201-2\.pdf$/),
      type: 'application/pdf',
    });
  });

  // On Android the result is that of the receiving activity, so `success` does not tell whether the file was shared.
  describe.each([true, false])('when Share.open resolves with success %s', (success) => {
    test('in the foreground, deletes the file', async () => {
      mockResponse(200);
      Share.open.mockResolvedValue({success});
      await createFiles().shareDownload(DOWNLOAD);
      expect(mockPaths.size).toBe(0);
    });

    test('in the background, keeps the file until the user returns to the app', async () => {
      mockResponse(200);
      Share.open.mockImplementation(async () => {
        AppState.emitChange('background');
        return {success};
      });
      await createFiles().shareDownload(DOWNLOAD);
      expect(mockPaths.size).toBe(1);

      AppState.emitChange('active');
      await jest.advanceTimersByTimeAsync(0);
      expect(mockPaths.size).toBe(0);
    });
  });

  test('an HTTP error rejects with its status, and nothing is shared or kept', async () => {
    mockResponse(401);
    await expect(createFiles().shareDownload(DOWNLOAD)).rejects.toMatchObject({status: 401});
    expect(Share.open).not.toHaveBeenCalled();
    expect(mockPaths.size).toBe(0);
  });

  test('cancels a stalled download and deletes the partial file', async () => {
    mockResponse(undefined);
    const result = createFiles()
      .shareDownload(DOWNLOAD)
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(300_000);

    expect(await result).toEqual(new Error('canceled'));
    expect(mockPaths.size).toBe(0);
  });
});

describe('pickSpreadsheet', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'content://documents/1', name: 'patients.csv', type: null, size: null}]);
    keepLocalCopy.mockImplementation(async () => {
      mockPaths.add('/cache/a b/spreadsheet');
      return [{status: 'success', localUri: 'file:///cache/a%20b/spreadsheet'}];
    });
  });

  test('returns a local copy as a form part with a name and a type', async () => {
    const file = await createFiles().pickSpreadsheet();
    const [path] = mockPaths;

    expect(path).toMatch(/^\/cache\/transfers\//);
    expect(file).toMatchObject({
      name: 'patients.csv',
      size: 120,
      formDataValue: {uri: `file://${path}`, name: 'patients.csv', type: 'application/octet-stream'},
    });
  });

  test('discardPickedFile deletes the copy', async () => {
    const files = createFiles();
    await files.discardPickedFile(await files.pickSpreadsheet());
    expect(mockPaths.size).toBe(0);
  });

  test('returns null when cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await createFiles().pickSpreadsheet()).toBeNull();
  });

  test('rejects when the file cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);
    await expect(createFiles().pickSpreadsheet()).rejects.toThrow('No space left');
  });
});

describe('pickPhoto', () => {
  test('returns the photo as a form part', async () => {
    const [uri, type] = ['file:///cache/a.jpg', 'image/jpeg'];
    launchImageLibrary.mockResolvedValue({assets: [{uri, type, fileName: 'a.jpg', fileSize: 900}]});
    expect(await createFiles().pickPhoto()).toEqual({
      name: 'a.jpg',
      size: 900,
      uri,
      formDataValue: {uri, type, name: 'a.jpg'},
    });
  });

  test('returns null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    expect(await createFiles().pickPhoto()).toBeNull();
  });

  test('rejects when the picker reports an error', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Unsupported file type'});
    await expect(createFiles().pickPhoto()).rejects.toThrow('Unsupported file type');
  });
});
