import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useLayout } from '../theme';

/** Stacks its children on a phone, and gives each a column in a wide window. */
export function Columns({ children }) {
  const { isWide } = useLayout();
  return (
    <View style={[styles.container, isWide && styles.row]}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.container, isWide && styles.column]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
