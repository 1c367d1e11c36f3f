import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useLayout } from '../theme';

/** Lays inputs side by side, in the ratio `weights`; stacks them in large text. */
export function InputRow({ weights = [], children }) {
  const { isLargeText } = useLayout();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View style={!isLargeText && { flex: weights[index] ?? 1 }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: spacing.md },
});
