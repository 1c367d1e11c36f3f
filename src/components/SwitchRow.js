import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, isOn, onChange, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={isOn}

          onValueChange={onChange}
          trackColor={{ false: colors.switchTrack, true: colors.accentFill }}
          thumbColor={colors.onFooter}
        />
      }
      {...props}
    />
  );
}
