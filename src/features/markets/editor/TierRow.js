import { StyleSheet, View } from 'react-native';
import {
  AppText,
  DecimalInput,
  InputAction,
  InputFrame,
  InputRow,
  LabeledInput,
  Touchable,
} from '../../../components';
import { useTextContext } from '../../../i18n';
import { spacing } from '../../../theme';
import { ProBadge, usePro } from '../../pro';

const MAX_NAME_LENGTH = 40;

function TierNameInput({ label, name, onChange }) {
  const { t } = useTextContext();
  const { isPro, requirePro } = usePro();
  if (isPro) {
    return (
      <LabeledInput
        label={label}
        value={name}
        placeholder={t('common.optional')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        onChange={onChange}
      />
    );
  }
  return (
    <InputFrame label={label}>
      <Touchable
        accessibilityHint={label}
        onPress={() => requirePro('namedTiers')}
        style={styles.lockedName}
      >
        <AppText color="secondaryText" numberOfLines={1} style={styles.fill}>
          {name || t('common.optional')}
        </AppText>
        <ProBadge />
      </Touchable>
    </InputFrame>
  );
}

/** `number` counts from 1. `hint` gives the tier's shelf price, if it has one. */
export function TierRow({ tier, number, hint, error, onChange, onRemove }) {
  const { t } = useTextContext();
  return (
    <View style={styles.tier}>
      <InputRow>
        <TierNameInput
          label={t('marketEditor.tierName', { number })}
          name={tier.name}
          onChange={name => onChange({ name })}
        />
        <DecimalInput
          label={t('markets.retailerGp')}
          aria-label={t('marketEditor.tierGp', { number })}
          value={tier.gpPercent}
          suffix="%"
          error={error}
          accessory={
            onRemove && (
              <InputAction
                icon="close"
                color="secondaryText"
                label={t('marketEditor.removeTier', { number })}
                onPress={onRemove}
              />
            )
          }
          onChange={gpPercent => onChange({ gpPercent })}
        />
      </InputRow>
      {hint ? (
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tier: { gap: 6 },
  lockedName: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  fill: { flex: 1 },
  hint: { textAlign: 'right' },
});
