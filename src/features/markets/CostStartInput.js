import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SegmentedControl } from '../../components';
import { COST_STARTS } from '../../domain/pricing';

export function CostStartInput({ country, value, onChange }) {
  const { t } = useTranslation();
  const label = t('markets.costStart');
  return (
    <View style={styles.input}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <SegmentedControl
        label={label}
        options={COST_STARTS.map(costStart => ({
          value: costStart,
          label: t(`markets.costStarts.${costStart}.label`),
        }))}
        value={value}
        onChange={onChange}
        isProminent
      />
      <AppText variant="caption" color="secondaryText">
        {t(`markets.costStarts.${value}.hint`, { context: country })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ input: { gap: 6 } });
