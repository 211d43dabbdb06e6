function createDownloadError(status) {
  return Object.assign(new Error(`Download failed with HTTP status ${status}`), {status});
}

function pickWithFileInput({document}, accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function downloadInBrowser(browserWindow, {url, headers, fileName}) {
  const response = await browserWindow.fetch(url, {headers});
  if (!response.ok) {
    throw createDownloadError(response.status);
  }
  const href = browserWindow.URL.createObjectURL(await response.blob());
  Object.assign(browserWindow.document.createElement('a'), {href, download: fileName}).click();
  browserWindow.URL.revokeObjectURL(href);
}

export function createFakeFiles(browserWindow) {
  const queuedFiles = [];
  const queuedFailureStatuses = [];
  const sharedDownloads = [];

  async function pickFile(accept) {
    const file = queuedFiles.shift() ?? (browserWindow && (await pickWithFileInput(browserWindow, accept)));
    return file ? {name: file.name, size: file.size, formDataValue: file} : null;
  }

  const adapter = {
    pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),
    async pickPhoto() {
      const photo = await pickFile('image/*');
      return (
        photo && {...photo, uri: browserWindow?.URL.createObjectURL(photo.formDataValue) ?? `file:///${photo.name}`}
      );
    },
    // A File object has no copy on disk to delete.
    discardPickedFile: async () => {},
    async shareDownload(download) {
      if (queuedFailureStatuses.length > 0) {
        throw createDownloadError(queuedFailureStatuses.shift());
      }
      if (browserWindow) {
        await downloadInBrowser(browserWindow, download);
      }
      sharedDownloads.push(download);
    },
  };

  return {
    adapter,
    sharedDownloads,
    queuePickedFile: ({name, type, text = ''}) => queuedFiles.push(new File([text], name, {type})),
    failNextDownload: (status) => queuedFailureStatuses.push(status),
  };
}
