import { Platform, useWindowDimensions } from 'react-native';
import { ROOT_FONT_SIZE } from '../utils/tokens';

/** The narrowest screen, in points at the usual text size, with room for something beside the words. */
const ROOMY_WIDTH = 260;

/** Whether the text is so large for the screen that decoration must give way to it. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Platform.OS === 'web' ? browserTextScale(width) : fontScale;
  return width / scale < ROOMY_WIDTH;
}

let measured: { width: number; scale: number } | undefined;

/** Measured once for each width, since asking makes the browser lay out the page. */
function browserTextScale(width: number) {
  if (measured?.width !== width) {
    measured = { width, scale: parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE };
  }
  return measured.scale;
}
