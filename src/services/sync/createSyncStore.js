import { Platform } from 'react-native';

import { createDriveAuthorization } from '../native/driveAuthorization';
import { createDriveSyncStore } from './createDriveSyncStore';
import { createICloudSyncStore } from './createICloudSyncStore';

export function createSyncStore() {
  return Platform.OS === 'android'
    ? createDriveSyncStore({ authorization: createDriveAuthorization() })
    : createICloudSyncStore();
}
