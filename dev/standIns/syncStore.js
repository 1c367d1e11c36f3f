import axios from 'axios';

import { SyncStoreError } from '../../src/domain/library/SyncStoreError';

const OUTCOME_OPTIONS = [
  { value: 'available', label: 'Available' },
  { value: 'slow', label: 'Slow' },
  { value: 'offline', label: 'Offline' },
  { value: 'signedOut', label: 'Signed out' },
  { value: 'storageFull', label: 'Storage full' },
  { value: 'corrupt', label: 'Corrupt file' },
  { value: 'newerSchema', label: 'Newer schema' },
];
const FOREIGN_SNAPSHOT_TEXTS = {
  corrupt: '{"format":"shelfward-snap',
  newerSchema: '{"format":"shelfward-snapshot","version":999,"entries":[]}',
};
const SLOW_DELAY_MS = 5000;

/** Previews with the same `hostUrl` and `syncAccount` share one cloud. */
export function createSyncStoreStandIn({
  controls,
  hostUrl,
  syncAccount = 'default',
}) {
  const outcome = controls.addControl({
    id: 'syncCloud',
    label: 'Sync cloud',
    options: OUTCOME_OPTIONS,
  });

  async function sendRequest(params, body = '') {
    if (outcome.getValue() === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (outcome.getValue() === 'offline') {
      throw new Error('The stand-in cloud is offline.');
    }
    if (outcome.getValue() === 'signedOut') {
      throw new SyncStoreError('signedOut');
    }
    const response = await axios.post(`${hostUrl}/sync/files`, body, {
      params: { account: syncAccount, ...params },
      headers: { 'Content-Type': 'text/plain' },
    });
    return response.data;
  }

  return {
    provider: 'iCloud',
    requestAuthorization: async () => outcome.getValue() !== 'signedOut',

    async pullSnapshots({ knownNames }) {
      const names = await sendRequest({});
      const snapshots = await Promise.all(
        names.map(async name => ({
          name,
          text: knownNames.includes(name) ? null : await sendRequest({ name }),
        })),
      );
      const text = FOREIGN_SNAPSHOT_TEXTS[outcome.getValue()];
      return text
        ? [...snapshots, { name: 'library.0.otherDevice.json', text }]
        : snapshots;
    },

    async pushSnapshot({ name, text }) {
      if (outcome.getValue() === 'storageFull') {
        throw new SyncStoreError('storageFull');
      }
      await sendRequest({ action: 'write', name }, text);
    },

    deleteSnapshot: name => sendRequest({ action: 'delete', name }),
  };
}
