import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, spacing, useTheme } from '../theme';
import { AppText } from './AppText';

/** Shows a bar when `progress` (0 to 1) is known, and a spinner otherwise. */
export function LoadingView({ message, progress, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.container}>
      {progress === undefined ? (
        <ActivityIndicator
          accessibilityLabel={message}
          size="large"
          color={colors.accentText}
        />
      ) : (
        <View
          role="progressbar"
          aria-label={message}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  track: {
    width: 240,
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.inputBorder,
  },
  bar: { height: '100%', backgroundColor: colors.accentFill },
  message: { textAlign: 'center' },
}));
