import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { Icon } from './Icon';

export function IconTile({ name, size = 32 }) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={name} size={size * 0.56} color="accentText" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
}));
