import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components';
import { useFormat } from '../../../i18n';
import { spacing, useLayout } from '../../../theme';
import { LetterheadCard } from './LetterheadCard';
import { PreviewCard } from './PreviewCard';
import { PricesCard } from './PricesCard';
import { ProductsCard } from './ProductsCard';
import { SheetActions } from './SheetActions';
import { SheetNotices } from './SheetNotices';
import { useCustomerSheetForm } from './useCustomerSheetForm';

export function CustomerSheetForm({ sources, listId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useCustomerSheetForm({ sources, listId });
  const { isWide } = useLayout();
  const columnStyle = [styles.columns, isWide && styles.wideColumn];
  const count = form.selection.selectedItems.length;
  return (
    <Screen
      title={t('documents.sheet.title')}
      subtitle={t('documents.sheet.productCount', {
        count,
        total: format.formatNumber(count),
      })}
      isFullWidth={isWide}
      footer={<SheetActions form={form} />}
    >
      <View style={[styles.columns, isWide && styles.wideColumns]}>
        <View style={columnStyle}>
          <ProductsCard form={form} />
          <PricesCard form={form} />
          <SheetNotices form={form} />
        </View>
        <View style={columnStyle}>
          <LetterheadCard form={form} />
          <PreviewCard form={form} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  wideColumns: { flexDirection: 'row' },
  wideColumn: { flex: 1 },
});
