import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../components';
import { createBuildWorkbook } from '../../domain/exports';
import { useTextContext } from '../../i18n';
import { useBuildDocuments } from './useBuildDocuments';
import { useExport } from './useExport';
import { useExportActionFactory } from './useExportActionFactory';
import { usePrintBuild } from './usePrintBuild';

export function BuildExportSheet({ isOpen, onClose }) {
  const text = useTextContext();
  const navigation = useNavigation();
  const createAction = useExportActionFactory();
  const { exportFile } = useExport();
  const { requirePricing, createPdfSource } = useBuildDocuments();
  const printBuild = usePrintBuild();

  function previewPdf() {
    const pricing = requirePricing();
    if (pricing) {
      navigation.navigate('PdfPreview', { source: createPdfSource(pricing) });
    }
  }

  function exportWorkbook() {
    const pricing = requirePricing();
    if (pricing) {
      exportFile(() => createBuildWorkbook(pricing.input, text));
    }
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title={text.t('build.share')}
      onClose={onClose}
      actions={[
        createAction('pdf', { onPress: previewPdf }),
        createAction('print', { onPress: printBuild }),
        createAction('workbook', {
          proFeature: 'excel',
          onPress: exportWorkbook,
        }),
        createAction('customerSheet', {
          proFeature: 'customerSheets',
          onPress: () => navigation.navigate('CustomerSheet'),
        }),
      ]}
    />
  );
}
