import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { convertPathToUri, convertUriToPath } from './files';

const COPY_LIFETIME_MS = 60 * 60 * 1000;

/** Holds one subdirectory for each copy, named by its creation time. */
const getCopyDirectory = () => `${BlobUtil.fs.dirs.CacheDir}/shared`;

async function deleteExpiredCopies() {
  const directory = getCopyDirectory();
  if (!(await BlobUtil.fs.exists(directory))) {
    return;
  }
  for (const timestamp of await BlobUtil.fs.ls(directory)) {
    if (Date.now() - Number(timestamp) > COPY_LIFETIME_MS) {
      await BlobUtil.fs.unlink(`${directory}/${timestamp}`);
    }
  }
}

function startCleanup() {
  deleteExpiredCopies().catch(error =>
    console.warn('Expired share copies were not deleted.', error),
  );
}

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return { isCancelled: !success };
}

function shareOriginal({ uri, mimeType }) {
  return openShareSheet({ url: uri, type: mimeType });
}

/**
 * Android reports success when the user chooses an app, which reads the file
 * later. That app gets a copy that lasts at least COPY_LIFETIME_MS.
 */
async function shareCopy({ uri, name, mimeType }) {
  startCleanup();
  const directory = `${getCopyDirectory()}/${Date.now()}`;
  const path = `${directory}/${name}`;
  await BlobUtil.fs.mkdir(directory);
  await BlobUtil.fs.cp(convertUriToPath(uri), path);
  return shareOriginal({ uri: convertPathToUri(path), mimeType });
}

/** The caller may delete the file as soon as `shareFile` settles. */
export function createShare() {
  const needsCopy = Platform.OS === 'android';
  if (needsCopy) {
    startCleanup();
  }
  return {
    shareFile: needsCopy ? shareCopy : shareOriginal,
    shareText: message => openShareSheet({ message }),
  };
}
