import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { spacing, useLayout } from '../../theme';

/** Two footer buttons, side by side unless the text is large. */
export function ButtonPair({ primary, secondary, isDisabled }) {
  const { isLargeText } = useLayout();
  const sharedProps = { isDisabled, style: !isLargeText && styles.button };
  return (
    <View style={[styles.pair, !isLargeText && styles.row]}>
      <Button variant="secondary" {...sharedProps} {...secondary} />
      <Button {...sharedProps} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
