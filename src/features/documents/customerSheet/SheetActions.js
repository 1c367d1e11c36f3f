import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionSheet, DiscardGuard } from '../../../components';
import {
  createCustomerCsv,
  createCustomerPdf,
  createCustomerText,
  createCustomerWorkbook,
} from '../../../domain/exports';
import { useTextContext } from '../../../i18n';
import { ButtonPair } from '../ButtonPair';
import { ExportProgressSheet } from '../ExportProgressSheet';
import { useExport } from '../useExport';
import { useExportActionFactory } from '../useExportActionFactory';
import { summarizeWarnings } from './sheetWarnings';

/** The footer of the customer sheet screen, which previews and sends the sheet. */
export function SheetActions({ form }) {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const createAction = useExportActionFactory();
  const exporter = useExport();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const [exportedFields, setExportedFields] = useState(null);
  const { fields, pricedProducts, isPricing } = form;
  const hasTypedText = fields.customer !== '' || fields.note !== '';

  async function exportSheet(runExport, createContent) {
    const outcome = await runExport(reportProgress =>
      createContent(form.createSheet(), text, reportProgress),
    );
    if (outcome === 'shared') {
      setExportedFields(fields);
    }
  }

  function openPreview() {
    exporter.runExport(
      reportProgress =>
        createCustomerPdf(form.createSheet(), text, reportProgress),
      source => navigation.navigate('PdfPreview', { source }),
    );
  }

  const formatActions = [
    createAction('pdf', {
      caption: t('documents.sheet.pdfCaption'),
      onPress: () => exportSheet(exporter.exportPdf, createCustomerPdf),
    }),
    createAction('xlsx', {
      onPress: () => exportSheet(exporter.exportFile, createCustomerWorkbook),
    }),
    createAction('csv', {
      onPress: () => exportSheet(exporter.exportFile, createCustomerCsv),
    }),
    createAction('text', {
      onPress: () => exportSheet(exporter.exportText, createCustomerText),
    }),
  ];

  return (
    <>
      <ButtonPair
        isDisabled={isPricing || pricedProducts.length === 0}
        secondary={{
          icon: 'eye-outline',
          label: t('documents.preview.title'),
          onPress: openPreview,
        }}
        primary={{
          icon: 'export-variant',
          label: t('documents.sheet.send'),
          onPress: () => setIsChoosingFormat(true),
        }}
      />
      <ActionSheet
        isOpen={isChoosingFormat}
        title={t('documents.sheet.sendAs')}
        subtitle={isChoosingFormat && summarizeWarnings(form, text)}
        actions={formatActions}
        onClose={() => setIsChoosingFormat(false)}
      />
      <ExportProgressSheet exporter={exporter} />
      <DiscardGuard hasChanges={hasTypedText && fields !== exportedFields} />
    </>
  );
}
