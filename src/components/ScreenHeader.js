import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const HEADER_MAX_FONT_SCALE = 1.4;

export function HeaderTitle({ children }) {
  return (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

/** `titleContent` replaces the title and subtitle; `children` go below them. */
export function ScreenHeader({
  title,
  subtitle,
  titleContent,
  actions,
  hasBackButton,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          {titleContent ?? <HeaderTitle>{title}</HeaderTitle>}
          {subtitle ? (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
  },
  titles: { flex: 1, marginLeft: 2 },
}));
