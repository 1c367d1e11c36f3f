import { useNavigation } from '@react-navigation/native';
import { ActionSheet, showToast } from '../../components';
import {
  createPriceListCsv,
  createPriceListWorkbook,
} from '../../domain/exports';
import { useTextContext } from '../../i18n';
import { useStores } from '../../stores/AppContext';
import { ExportProgressSheet } from './ExportProgressSheet';
import { useExport } from './useExport';
import { useExportActionFactory } from './useExportActionFactory';

function readPricedList(stores, listId) {
  const list = stores.priceLists.getState().getList(listId);
  const { markets } = stores.markets.getState();
  return {
    list,
    market: markets.find(({ id }) => id === list.marketId) ?? markets[0],
    exchangeRates: stores.exchangeRates.getState().exchangeRates,
    rateSet: stores.rates.getState().rateSet,
    date: stores.calendar.getState().today,
  };
}

export function PriceListExportSheet({ isOpen, listId, onClose }) {
  const text = useTextContext();
  const { t } = text;
  const stores = useStores();
  const navigation = useNavigation();
  const createAction = useExportActionFactory();
  const exporter = useExport();

  function exportList(createFile) {
    const pricedList = readPricedList(stores, listId);
    if (pricedList.market) {
      exporter.exportFile(reportProgress =>
        createFile(pricedList, text, reportProgress),
      );
    } else {
      showToast({ message: t('documents.errors.noMarket'), isError: true });
    }
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={t('documents.priceList.export')}
        onClose={onClose}
        actions={[
          createAction('customerSheet', {
            proFeature: 'customerSheets',
            onPress: () => navigation.navigate('CustomerSheet', { listId }),
          }),
          createAction('workbook', {
            proFeature: 'excel',
            onPress: () => exportList(createPriceListWorkbook),
          }),
          createAction('csv', {
            proFeature: 'priceLists',
            caption: t('documents.priceList.csvCaption'),
            onPress: () => exportList(createPriceListCsv),
          }),
        ]}
      />
      <ExportProgressSheet exporter={exporter} />
    </>
  );
}
