import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow, SegmentedControl } from '../../components';
import { APPEARANCES, LOCALES } from '../../domain/library/settings';
import { spacing } from '../../theme';
import { useSetting } from './useSetting';
import { useThemeId } from './useThemeId';

function SettingSegments({ name, values }) {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  const label = t(`settings.names.${name}`);
  return (
    <View style={styles.segments}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <SegmentedControl
        label={label}
        value={value}
        onChange={setValue}
        options={values.map(optionValue => ({
          value: optionValue,
          label: t(`settings.options.${optionValue}`),
        }))}
      />
    </View>
  );
}

export function DisplayCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const themeId = useThemeId();
  return (
    <Card isList icon="palette-outline" title={t('settings.display')}>
      <SettingSegments name="locale" values={LOCALES} />
      <SettingSegments name="appearance" values={APPEARANCES} />
      <ListRow
        hasChevron
        title={t('settings.names.theme')}
        value={t(`themes.names.${themeId}`)}
        onPress={() => navigation.navigate('Themes')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  segments: { gap: 6, marginBottom: spacing.md },
});
