import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 740;
const DESKTOP_MIN_WIDTH = 1100;
const LARGE_FONT_SCALE = 1.3;

/** Classifies the window, not the device, so split view gets the right layout. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= TABLET_MIN_WIDTH,
    isDesktop: width >= DESKTOP_MIN_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
