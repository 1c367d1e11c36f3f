import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import {
  createStylesHook,
  spacing,
  ThemeProvider,
  useLayout,
  useTheme,
} from '../../theme';

const DISC_SIZE = 44;

function SwatchDisc({ isSelected }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={styles.disc}>
        {isSelected && <Icon name="check" size={22} color="onAccent" />}
      </View>
    </View>
  );
}

export function ThemeSwatch({ themeId, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { isLargeText } = useLayout();
  const name = t(`themes.names.${themeId}`);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, isLargeText && styles.wideSwatch]}
    >
      <ThemeProvider themeId={themeId} scheme={scheme}>
        <SwatchDisc isSelected={isSelected} />
      </ThemeProvider>
      <AppText variant="small" color={isSelected ? 'text' : 'secondaryText'}>
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  swatch: { alignItems: 'center', gap: spacing.xs, width: '25%' },
  wideSwatch: { width: '50%' },
  ring: {
    padding: 3,
    borderRadius: DISC_SIZE,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selectedRing: { borderColor: colors.accentText },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colors.accentFill,
  },
}));
