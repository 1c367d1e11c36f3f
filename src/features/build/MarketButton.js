import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, HeaderTitle, Icon, Touchable } from '../../components';
import { describeMode, getMarketName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { MarketSelectorSheet } from '../markets/MarketSelectorSheet';
import { useBuildValue, useMarket } from './useBuildField';

/** The Build screen's title, which opens the market selector. */
export function MarketButton() {
  const text = useTextContext();
  const [isSelectorOpen, setIsSelectorOpen] = useState(false);
  const market = useMarket();
  const productName = useBuildValue('productName').trim();
  const marketName = getMarketName(market, text);
  const modeName = describeMode(useBuildValue('mode'), market, text);
  const title = productName || text.t('build.newBuild');
  const subtitle = `${marketName} · ${modeName}`;
  return (
    <>
      <Touchable
        onPress={() => setIsSelectorOpen(true)}
        aria-label={text.t('build.changeMarket', { title, subtitle })}
      >
        <HeaderTitle>{title}</HeaderTitle>
        <View style={styles.marketLine}>
          <Icon name="map-marker" size={14} color="accentText" />
          <AppText
            variant="action"
            color="accentText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.marketName}
          >
            {subtitle}
          </AppText>
          <Icon name="chevron-down" size={16} color="accentText" />
        </View>
      </Touchable>
      <MarketSelectorSheet
        isOpen={isSelectorOpen}
        onClose={() => setIsSelectorOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  marketLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  marketName: { flexShrink: 1 },
});
