import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { createStylesHook } from '../../../theme';

export function CheckboxRow({ title, caption, isChecked, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={title}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={styles.box}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'accentText' : 'secondaryText'}
        />
      </View>
      <View style={styles.body}>
        <AppText variant="strong">{title}</AppText>
        {caption ? (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  box: { alignItems: 'center', width: 32 },
  body: { flex: 1, gap: 2 },
}));
