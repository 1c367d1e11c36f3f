import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, Touchable } from '../components';
import { createStylesHook } from '../theme';
import { TAB_ROUTES } from './routes';

const LABEL_MAX_FONT_SCALE = 1.2;

export function TabBar({ activeName, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TAB_ROUTES.map(({ name, icon }) => {
        const isActive = name === activeName;
        const color = isActive ? 'accentText' : 'text';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            {isActive && <View style={styles.indicator} />}
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={23}
              color={color}
            />
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 54,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accentText,
  },
}));
