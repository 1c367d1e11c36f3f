import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { ConversionsNotice } from './ConversionsNotice';
import { isPricedAtCost } from './sheetWarnings';
import { UnpricedNotice } from './UnpricedNotice';

/** What the user should know before the sheet goes to a customer. */
export function SheetNotices({ form }) {
  const { t } = useTranslation();
  const { market, pricedProducts } = form;
  const badges = ['outOfDate', 'unverified'].filter(badge =>
    pricedProducts.some(({ result }) => result.badge === badge),
  );
  return (
    <>
      <UnpricedNotice form={form} />
      {isPricedAtCost(market, pricedProducts) && (
        <Notice
          tone="warning"
          title={t('documents.sheet.noMargin')}
          message={t('documents.sheet.noMarginMessage')}
        />
      )}
      {pricedProducts.some(({ result }) =>
        result.deals?.some(deal => deal.isBelowCost),
      ) && (
        <Notice tone="warning" message={t('documents.sheet.dealBelowCost')} />
      )}
      <ConversionsNotice pricedProducts={pricedProducts} />
      {badges.map(badge => (
        <Notice key={badge} message={t(`documents.badgeNotes.${badge}`)} />
      ))}
    </>
  );
}
