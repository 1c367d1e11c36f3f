import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { fetchRateSet } from '../api/fetchRateSet';
import { bundledRateSet, RateSetSchema } from '../domain/rates';
import {
  compareVersions,
  isCheckDue,
  isCheckSuccessful,
  isRateHostConfigured,
  listChangedRateIds,
} from '../domain/rates/update';

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

const DownloadSchema = v.object({
  rateSet: RateSetSchema,
  fetchedAt: TimestampSchema,
});

const CheckStatusSchema = v.object({
  lastCheck: v.nullable(
    v.object({ checkedAt: TimestampSchema, result: v.string() }),
  ),
  lastSuccessAt: v.nullable(TimestampSchema),
  changedRateIds: v.array(v.string()),
});

const INITIAL_CHECK_STATUS = {
  lastCheck: null,
  lastSuccessAt: null,
  changedRateIds: [],
};

function selectRateSet(download) {
  const isDownloadNewer =
    download &&
    compareVersions(download.rateSet.version, bundledRateSet.version) > 0;
  return isDownloadNewer
    ? { rateSet: download.rateSet, rateSetOrigin: 'downloaded' }
    : { rateSet: bundledRateSet, rateSetOrigin: 'bundled' };
}

export function createRatesStore({ services, records }) {
  const storedDownload = records.openDocument({
    name: 'downloadedRateSet',
    schema: DownloadSchema,
  });
  const storedStatus = records.openDocument({
    name: 'rateCheckStatus',
    schema: CheckStatusSchema,
  });

  return createStore((set, get) => {
    const getTimestamp = () => services.clock.getNow().toISOString();

    function updateStatus(fields) {
      set(fields);
      const { lastCheck, lastSuccessAt, changedRateIds } = get();
      storedStatus.writeValue({ lastCheck, lastSuccessAt, changedRateIds });
    }

    function replaceRateSet(rateSet) {
      const changedRateIds = new Set([
        ...get().changedRateIds,
        ...listChangedRateIds(get().rateSet, rateSet),
      ]);
      // The notice is stored first, so that a restart between the two writes
      // cannot change prices without it. The set itself is one write.
      updateStatus({ changedRateIds: [...changedRateIds] });
      storedDownload.writeValue({ rateSet, fetchedAt: getTimestamp() });
      set({ rateSet, rateSetOrigin: 'downloaded' });
    }

    /** Resolves to the result code of one check. */
    async function runCheck() {
      const { rateSet, error } = await fetchRateSet(services.endpoints);
      if (error) {
        return error;
      }
      const order = compareVersions(rateSet.version, get().rateSet.version);
      if (order > 0) {
        replaceRateSet(rateSet);
        return 'updated';
      }
      return order === 0 ? 'upToDate' : 'olderVersion';
    }

    return {
      ...selectRateSet(storedDownload.readValue()),
      ...(storedStatus.readValue() ?? INITIAL_CHECK_STATUS),
      isChecking: false,

      async checkRates() {
        if (get().isChecking || !isRateHostConfigured(services.endpoints)) {
          return;
        }
        set({ isChecking: true });
        try {
          const result = await runCheck();
          const checkedAt = getTimestamp();
          updateStatus({
            lastCheck: { checkedAt, result },
            ...(isCheckSuccessful(result) && { lastSuccessAt: checkedAt }),
          });
        } finally {
          set({ isChecking: false });
        }
      },

      async checkRatesIfDue() {
        if (isCheckDue(get().lastCheck, services.clock.getNow())) {
          await get().checkRates();
        }
      },

      dismissRateChanges: () => updateStatus({ changedRateIds: [] }),
    };
  });
}
