import { ActionSheet } from '../../components';
import {
  createComparisonCsv,
  createComparisonText,
  createComparisonWorkbook,
} from '../../domain/exports';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';
import { useExport } from './useExport';
import { useExportActionFactory } from './useExportActionFactory';

/** `rows` are the `{ market, build, result }` of each market, priced or not. */
export function ComparisonExportSheet({ isOpen, rows, onClose }) {
  const text = useTextContext();
  const stores = useStores();
  const createAction = useExportActionFactory();
  const { exportFile, exportText } = useExport();

  function createExportAction(kind, runExport, createContent) {
    const getComparison = () => ({
      rows,
      rateSet: stores.rates.getState().rateSet,
      date: stores.calendar.getState().today,
    });
    return createAction(kind, {
      proFeature: 'compare',
      onPress: () => runExport(() => createContent(getComparison(), text)),
    });
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title={text.t('documents.comparison.export')}
      onClose={onClose}
      actions={[
        createExportAction('text', exportText, createComparisonText),
        createExportAction('csv', exportFile, createComparisonCsv),
        createExportAction('workbook', exportFile, createComparisonWorkbook),
      ]}
    />
  );
}
