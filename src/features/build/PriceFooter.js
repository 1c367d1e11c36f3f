import { useState } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../stores/AppContext';
import { createStylesHook, radii, spacing } from '../../theme';
import { useCommandActions } from '../commands/useCommandActions';
import { RateDetailsSheet } from '../rates/RateDetailsSheet';
import { FooterActions } from './FooterActions';
import { FooterNotice } from './FooterNotice';
import { NoPriceMessage } from './NoPriceMessage';
import { PriceFigures } from './PriceFigures';
import { useMarket } from './useBuildField';

const CONTEXT_COMMAND_IDS = ['saveBuild', 'printBuild', 'compareMarkets'];

function FooterPrices({ menuActions, onEnterRate }) {
  const { input, result } = useAppStore('pricing');
  if (!result) {
    return null;
  }
  return result.ok ? (
    <PriceFigures
      result={result}
      outlet={input.build.outlet}
      menuActions={menuActions}
    />
  ) : (
    <NoPriceMessage
      result={result}
      marketId={input.market.id}
      onEnterRate={onEnterRate}
    />
  );
}

export function PriceFooter() {
  const styles = useStyles();
  const market = useMarket();
  const menuActions = useCommandActions(CONTEXT_COMMAND_IDS);
  const [missingRateId, setMissingRateId] = useState(null);
  return (
    <View style={styles.footer}>
      <FooterNotice />
      <View style={styles.prices}>
        <FooterPrices
          menuActions={menuActions}
          onEnterRate={setMissingRateId}
        />
      </View>
      <FooterActions />
      <RateDetailsSheet
        market={market}
        rateId={missingRateId}
        onClose={() => setMissingRateId(null)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.footer,
    boxShadow: `0 -4px 14px ${colors.shadow}, 0 4px 12px ${colors.shadow}`,
  },
  prices: {
    justifyContent: 'center',
    minHeight: 74,
    paddingVertical: spacing.sm,
  },
}));
