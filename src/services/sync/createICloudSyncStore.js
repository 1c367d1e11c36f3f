import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { isSnapshotName } from '../../domain/library/snapshotNames';
import { SyncStoreError } from '../../domain/library/SyncStoreError';

// iCloud lists a file that is not on the device yet as ".<name>.icloud".
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** Returns the SyncStore over the app's iCloud container. */
export function createICloudSyncStore() {
  const cloudStorage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  async function assertSignedIn() {
    if (!(await cloudStorage.isCloudAvailable())) {
      throw new SyncStoreError('signedOut');
    }
  }

  async function listSnapshotNames() {
    try {
      const fileNames = await cloudStorage.readdir('/');
      const names = fileNames.map(name =>
        name.replace(PLACEHOLDER_PATTERN, '$1'),
      );
      return [...new Set(names)].filter(isSnapshotName);
    } catch (error) {
      // The container has no URL while iCloud Drive is off for this app.
      throw error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND
        ? new SyncStoreError('signedOut', error)
        : error;
    }
  }

  async function readOrRequestDownload(name) {
    if (await cloudStorage.exists(name)) {
      return cloudStorage.readFile(name);
    }
    await cloudStorage.triggerSync(name);
    return null;
  }

  return {
    provider: 'iCloud',

    // Signing in happens in the system settings; an app cannot prompt for it.
    requestAuthorization: () => cloudStorage.isCloudAvailable(),

    async pullSnapshots({ knownNames }) {
      await assertSignedIn();
      const snapshots = [];
      for (const name of await listSnapshotNames()) {
        const isKnown = knownNames.includes(name);
        const text = isKnown ? null : await readOrRequestDownload(name);
        snapshots.push({ name, text });
      }
      return snapshots;
    },

    async pushSnapshot({ name, text }) {
      await assertSignedIn();
      await cloudStorage.writeFile(name, text);
    },

    deleteSnapshot: name => cloudStorage.unlink(name),
  };
}
