import { useColorScheme } from 'react-native';
import { PALETTES } from '../utils/tokens';

export function useTheme() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: PALETTES[scheme] } as const;
}
