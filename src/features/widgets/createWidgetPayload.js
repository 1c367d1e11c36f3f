import {
  describeBadge,
  getMarketName,
  getProductName,
} from '../../domain/pricing';

/**
 * Returns the display strings of the widgets. A lock screen is public, so the
 * shelf price is the only amount; a null `price` selects the empty state.
 */
export function createWidgetPayload({ input, result }, text) {
  const { t, format } = text;
  const emptyPayload = {
    title: t('app.name'),
    subtitle: null,
    priceLabel: t('common.shelf'),
    price: null,
    badge: null,
    emptyText: t('widgets.empty'),
  };
  if (!result?.ok) {
    return emptyPayload;
  }
  return {
    ...emptyPayload,
    title: getProductName(input.build, text),
    subtitle: getMarketName(input.market, text),
    price: format.formatMoney(result.shelfPrice, result.currency),
    badge: result.badge && describeBadge(result.badge, text),
  };
}
