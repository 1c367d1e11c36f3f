import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** An empty, error or locked state. `children` are the actions that it offers. */
export function MessageView({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={64} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { lineHeight: 22, textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
