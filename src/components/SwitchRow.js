import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, isOn, isDisabled, onChange, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.switchTrack, true: colors.accentFill }}
          thumbColor={colors.onFooter}
        />
      }
      {...props}
    />
  );
}
