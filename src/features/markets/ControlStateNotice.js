import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import {
  CONTROL_FORMULA_STATES,
  createBuildInMarket,
  ESTIMATE_STATES,
  needsControlFormula,
} from '../../domain/pricing';
import { useAppStore } from '../../stores/AppContext';
import { usePro } from '../pro';

const TABLE_WINE_ABV = '12.5';
const STRONG_WINE_ABV = '20';

function getMessageKey(state, isPro) {
  const isEstimate = ESTIMATE_STATES.includes(state);
  if (!isEstimate && !CONTROL_FORMULA_STATES.includes(state)) {
    return 'noFormula';
  }
  if (!isPro) {
    return 'locked';
  }
  return isEstimate ? 'estimate' : 'formula';
}

/** Every formula covers spirits; the key says which wine it also covers. */
function getGoodsKey(context) {
  const coversWine = abv =>
    needsControlFormula({
      ...context,
      build: createBuildInMarket(context.market, { category: 'wine', abv }),
    });
  if (coversWine(TABLE_WINE_ABV)) {
    return 'all';
  }
  return coversWine(STRONG_WINE_ABV) ? 'strongWine' : 'spirits';
}

export function ControlStateNotice({ market }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const goodsKey = getGoodsKey({ market, rateSet, date });
  return (
    <Notice
      icon="bank-outline"
      message={t(`markets.control.${getMessageKey(market.state, isPro)}`, {
        state: t(`regions.${market.state}`),
        goods: t(`markets.control.goods.${goodsKey}`),
      })}
    />
  );
}
