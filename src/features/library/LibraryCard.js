import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, ListRow, reportFailure } from '../../components';
import { useStores } from '../../stores/AppContext';
import { useTheme } from '../../theme';
import { useShareFile } from '../documents/useShareFile';
import { ProBadge } from '../pro';
import { QuarantineRow } from './QuarantineRow';
import { usePickLibraryFile } from './usePickLibraryFile';

function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { library } = useStores();
  const shareFile = useShareFile();
  const [isExporting, setIsExporting] = useState(false);

  async function exportLibrary() {
    setIsExporting(true);
    try {
      await shareFile(await library.getState().createLibraryFile());
    } catch (error) {
      reportFailure(t('documents.errors.create'), error);
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      title={t('library.export.title')}
      caption={t('library.export.caption')}
      hasChevron={!isExporting}
      isDisabled={isExporting}
      trailing={
        isExporting && (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        )
      }
      onPress={exportLibrary}
    />
  );
}

export function LibraryCard() {
  const { t } = useTranslation();
  const pickLibraryFile = usePickLibraryFile();
  return (
    <Card isList icon="archive-outline" title={t('library.title')}>
      <ExportRow />
      <ListRow
        hasChevron
        title={t('library.import.title')}
        badge={<ProBadge />}
        caption={t('library.import.caption')}
        onPress={pickLibraryFile}
      />
      <QuarantineRow />
    </Card>
  );
}
