import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

// The bottle of assets/icon.svg, in the same coordinates.
const BOTTLE_PATH =
  'M52.2,29h3.6a1,1 0,0 1,1 1v5h-5.6v-5a1,1 0,0 1,1 -1zM51.2,36.2h5.6v4.3c0,5.2 5.2,5 5.2,12.5v23a3,3 0,0 1,-3 3h-10a3,3 0,0 1,-3 -3v-23c0,-7.5 5.2,-7.3 5.2,-12.5zM54,55.5l-4.4,4.4v11.1a1,1 0,0 0,1 1h6.8a1,1 0,0 0,1 -1v-11.1zM54,59.4a1.3,1.3 0,0 1,0 2.6a1.3,1.3 0,0 1,0 -2.6z';

/** The app's icon, in the theme's accent colour. */
export function AppMark({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 72 72">
        <Rect
          x={18}
          y={18}
          width={72}
          height={72}
          rx={20}
          fill={colors.accentFill}
        />
        <Path d={BOTTLE_PATH} fill={colors.onAccent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
