import { StyleSheet, View } from 'react-native';
import { Card } from '../../components';
import { spacing } from '../../theme';
import { ThemeSwatch } from './ThemeSwatch';

export function ThemeGroupCard({ palettes, selectedId, onSelect, ...props }) {
  return (
    <Card {...props}>
      <View role="radiogroup" aria-label={props.title} style={styles.grid}>
        {palettes.map(({ id }) => (
          <ThemeSwatch
            key={id}
            themeId={id}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
