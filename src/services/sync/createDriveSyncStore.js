import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { isSnapshotName } from '../../domain/library/snapshotNames';
import { SyncStoreError } from '../../domain/library/SyncStoreError';

// The library's default of 3 seconds is too short for a history partition.
const REQUEST_TIMEOUT_MS = 60_000;

// The library wraps the HTTP errors of a file look-up and passes on the others.
const isTokenRejected = error =>
  error.code === CloudStorageErrorCode.AUTHENTICATION_FAILED ||
  error.status === 401;

const isQuotaExceeded = error =>
  error.json?.error?.errors?.[0]?.reason === 'storageQuotaExceeded';

const isFileMissing = error =>
  error.code === CloudStorageErrorCode.FILE_NOT_FOUND || error.status === 404;

function translateError(error) {
  if (isTokenRejected(error)) {
    return new SyncStoreError('signedOut', error);
  }
  return isQuotaExceeded(error)
    ? new SyncStoreError('storageFull', error)
    : error;
}

async function readSnapshotText(cloudStorage, name) {
  try {
    return await cloudStorage.readFile(name);
  } catch (error) {
    // Another device replaced the file after the directory was listed.
    if (isFileMissing(error)) {
      return null;
    }
    throw error;
  }
}

/** Returns the SyncStore over the Google Drive app data directory. */
export function createDriveSyncStore({ authorization }) {
  async function runWithCurrentToken(operation) {
    const accessToken = await authorization.getAccessToken({
      isInteractive: false,
    });
    if (!accessToken) {
      throw new SyncStoreError('signedOut');
    }
    const cloudStorage = new CloudStorage(CloudStorageProvider.GoogleDrive, {
      accessToken,
      scope: CloudStorageScope.AppData,
      timeout: REQUEST_TIMEOUT_MS,
    });
    try {
      return await operation(cloudStorage);
    } catch (error) {
      if (isTokenRejected(error)) {
        await authorization.clearAccessToken(accessToken);
      }
      throw error;
    }
  }

  /** Repeats `operation` once with a new token if the cached one has expired. */
  function runAuthorized(operation) {
    return runWithCurrentToken(operation)
      .catch(error =>
        isTokenRejected(error)
          ? runWithCurrentToken(operation)
          : Promise.reject(error),
      )
      .catch(error => Promise.reject(translateError(error)));
  }

  return {
    provider: 'googleDrive',

    async requestAuthorization() {
      const token = await authorization.getAccessToken({ isInteractive: true });
      return Boolean(token);
    },

    pullSnapshots: ({ knownNames }) =>
      runAuthorized(async cloudStorage => {
        const fileNames = await cloudStorage.readdir('/');
        const snapshots = [];
        for (const name of fileNames.filter(isSnapshotName)) {
          const text = knownNames.includes(name)
            ? null
            : await readSnapshotText(cloudStorage, name);
          snapshots.push({ name, text });
        }
        return snapshots;
      }),

    pushSnapshot: ({ name, text }) =>
      runAuthorized(cloudStorage => cloudStorage.writeFile(name, text)),

    deleteSnapshot: name =>
      runAuthorized(cloudStorage => cloudStorage.unlink(name)),
  };
}
