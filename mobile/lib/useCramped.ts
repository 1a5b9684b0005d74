import { useWindowDimensions } from 'react-native';

/** In points at the ordinary text size. */
const ROOMY_WIDTH = 350;

/** Whether a small screen or large text leaves no room for a badge or a button beside a name. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
