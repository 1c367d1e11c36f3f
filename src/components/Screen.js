import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, sizes, spacing, useLayout } from '../theme';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of every screen: header, body and an optional pinned `footer`,
 * clear of the safe areas and the keyboard. The body scrolls and has a readable
 * width, unless `isScrollable` is false (for a list) or `isFullWidth` is set.
 */
export function Screen({
  headerContent,
  footer,
  isScrollable = true,
  isFullWidth,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [hasBackButton] = useState(() => !isTab && navigation.canGoBack());
  // A tab bar clears the bottom inset itself, but desktop has none.
  const { isDesktop } = useLayout();
  const bottomInset = isTab && !isDesktop ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const widthStyle = !isFullWidth && styles.readableWidth;

  return (
    <View
      testID="screen"
      inert={!isFocused}
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader hasBackButton={hasBackButton} {...headerProps}>
          {headerContent}
        </ScreenHeader>
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[
              styles.content,
              widthStyle,
              { paddingBottom: bodyInset + spacing.xl },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, widthStyle, { paddingBottom: bodyInset }]}>
            {children}
          </View>
        )}
        {footer ? (
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            <View style={[styles.footerContent, styles.readableWidth]}>
              {footer}
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  readableWidth: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
  },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
}));
