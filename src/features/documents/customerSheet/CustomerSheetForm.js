import { useTranslation } from 'react-i18next';
import { Columns, Screen } from '../../../components';
import { useFormat } from '../../../i18n';
import { useLayout } from '../../../theme';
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
      <Columns>
        <>
          <ProductsCard form={form} />
          <PricesCard form={form} />
          <SheetNotices form={form} />
        </>
        <>
          <LetterheadCard form={form} />
          <PreviewCard form={form} />
        </>
      </Columns>
    </Screen>
  );
}
