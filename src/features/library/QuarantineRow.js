import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { useShareFile } from '../documents/useShareFile';

/** Exports the unreadable records, if there are any, for manual recovery. */
export function QuarantineRow() {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const { countQuarantinedRecords, createQuarantineFile } = useAppStore(
    'storageFaults',
    state => state,
  );
  const count = countQuarantinedRecords();
  return (
    count > 0 && (
      <ListRow
        hasChevron
        title={t('library.quarantine.title')}
        caption={t('library.quarantine.caption', { count })}
        onPress={() => shareFile(createQuarantineFile())}
      />
    )
  );
}
