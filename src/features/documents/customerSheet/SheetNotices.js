import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { UnpricedNotice } from './UnpricedNotice';

const MARGIN_KINDS = ['margin', 'markup'];

/** Returns true when a case price is the user's own landed cost. */
function isPricedAtCost(market, pricedProducts) {
  const hasMargin = market.steps.some(
    step => MARGIN_KINDS.includes(step.kind) && Number(step.value) > 0,
  );
  return (
    !hasMargin &&
    pricedProducts.some(({ result }) => result.ok && !result.controlState)
  );
}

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
      {badges.map(badge => (
        <Notice key={badge} message={t(`documents.badgeNotes.${badge}`)} />
      ))}
    </>
  );
}
