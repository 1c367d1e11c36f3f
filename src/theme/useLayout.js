import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const TABLET_MIN_WIDTH = 740;
const DESKTOP_MIN_WIDTH = 1100;
const LARGE_FONT_SCALE = 1.3;

/** Classifies the window, not the device, so split view gets the right layout. */
export function useLayout() {
  // The frame is measured from the root view, so it follows an iPad or Mac resize.
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return {
    isWide: width >= TABLET_MIN_WIDTH,
    isDesktop: width >= DESKTOP_MIN_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
