import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** A wrapping row of `figures`, each under its label. The last is the main one. */
export function LabeledFigures({ labels, figures, mainVariant = 'heading' }) {
  return (
    <View style={styles.row}>
      {figures.map((figure, index) => {
        const isMain = index === figures.length - 1;
        return (
          <View key={labels[index]} accessible style={isMain && styles.main}>
            <AppText variant="label" color="secondaryText">
              {labels[index]}
            </AppText>
            <AppText
              variant={isMain ? mainVariant : 'body'}
              style={styles.figure}
            >
              {figure}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
  },
  main: { flexGrow: 1, alignItems: 'flex-end' },
  figure: { fontVariant: ['tabular-nums'] },
});
