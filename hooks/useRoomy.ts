import { useWindowDimensions } from 'react-native';

// In units of the text's own size.
const ROOMY_HEIGHT = 480;

/** False where a short screen or large text leaves no height for what only decorates. */
export function useRoomy(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale > ROOMY_HEIGHT;
}
