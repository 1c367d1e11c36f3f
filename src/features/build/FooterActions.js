import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { createStylesHook, useLayout } from '../../theme';
import { useSaveBuild } from '../history/useSaveBuild';
import { usePro } from '../pro';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const LABEL_MAX_FONT_SCALE = 1.2;

export function FooterActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide, isLargeText } = useLayout();
  const navigation = useNavigation();
  const { requirePro } = usePro();
  const saveBuild = useSaveBuild();

  // With the keyboard open, a small phone needs this room for the inputs.
  if (useIsKeyboardVisible()) {
    return null;
  }

  const actions = [
    ['details', 'format-list-numbered', () => navigation.navigate('Details')],
    ['target', 'crosshairs', () => navigation.navigate('Target')],
    ['rates', 'bank-outline', () => navigation.navigate('Rates')],
    [
      'deals',
      'tag-outline',
      () => requirePro('deals') && navigation.navigate('Deals'),
    ],
    ['save', 'bookmark-outline', saveBuild],
  ];
  return (
    <View style={styles.row}>
      {actions.map(([name, icon, onPress]) => (
        <Touchable
          key={name}
          aria-label={t(`build.actions.${name}`)}
          onPress={onPress}
          style={styles.action}
        >
          {!isLargeText && <Icon name={icon} size={16} color="footerAccent" />}
          <AppText
            variant={isWide ? 'action' : 'small'}
            color="onFooter"
            maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          >
            {t(`build.actions.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.footerBorder,
  },
  action: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
  },
}));
