import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, DiscardGuard, Screen } from '../../../components';
import { getMarketName } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { spacing, useLayout } from '../../../theme';
import { RateDetailsSheet } from '../../rates/RateDetailsSheet';
import { DraftNotices } from './DraftNotices';
import { DuplicateAndDelete } from './DuplicateAndDelete';
import { JurisdictionCard } from './JurisdictionCard';
import { PricePreview } from './PricePreview';
import { MarginsCard } from './MarginsCard';
import { SaveFirstSheet } from './SaveFirstSheet';
import { StepsCard } from './StepsCard';
import { useDraftPricing } from './useDraftPricing';
import { useMarketDraft } from './useMarketDraft';

export function MarketEditor({ initialMarket }) {
  const text = useTextContext();
  const { t } = text;
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const editor = useMarketDraft(initialMarket);
  const pricing = useDraftPricing(editor);
  const [openRateId, setOpenRateId] = useState(null);
  const [isAskingToSave, setIsAskingToSave] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { market, savedMarket, hasChanges } = editor;

  function saveAndOpenRates() {
    if (editor.saveDraft()) {
      navigation.navigate('Rates', { marketId: market.id });
    }
  }

  const preview = (
    <PricePreview
      market={market}
      pricing={pricing}
      onEnterRate={setOpenRateId}
    />
  );

  return (
    <Screen
      isFullWidth
      title={t('markets.edit')}
      subtitle={getMarketName(market, text)}
      actions={
        <Button
          label={t('common.save')}
          isCompact
          onPress={() => setIsFinished(editor.saveDraft())}
        />
      }
      headerContent={!isFinished && <DraftNotices editor={editor} />}
      footer={preview}
    >
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={[styles.stack, isWide && styles.column]}>
          <JurisdictionCard editor={editor} />
          <MarginsCard editor={editor} result={pricing.result} />
        </View>
        <View style={[styles.stack, isWide && styles.column]}>
          <StepsCard
            editor={editor}
            result={pricing.result}
            preview={preview}
            onOpenRate={setOpenRateId}
            onOpenRates={() =>
              hasChanges || !savedMarket
                ? setIsAskingToSave(true)
                : saveAndOpenRates()
            }
          />
          {savedMarket && (
            <DuplicateAndDelete
              savedMarket={savedMarket}
              hasChanges={hasChanges}
              onDeleted={() => setIsFinished(true)}
            />
          )}
        </View>
      </View>
      <RateDetailsSheet
        market={market}
        build={pricing.build}
        rateId={openRateId}
        onChangeMarket={editor.setMarket}
        onClose={() => setOpenRateId(null)}
      />
      <SaveFirstSheet
        isOpen={isAskingToSave}
        onConfirm={saveAndOpenRates}
        onClose={() => setIsAskingToSave(false)}
      />
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 1120,
  },
  column: { flex: 1 },
});
