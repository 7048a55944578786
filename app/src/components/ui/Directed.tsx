import { Platform, View, type ViewProps } from 'react-native';
import { useWords } from '../../hooks/useWords';

/** Lays its children out in the direction of the language in use, with no restart. */
export function Directed({ direction, style, ...rest }: ViewProps & { direction?: 'ltr' | 'rtl' }) {
  const chosen = useWords().direction;
  const dir = direction ?? chosen;
  if (Platform.OS === 'web') return <View {...{ dir }} style={style} {...rest} />;
  return <View style={[{ direction: dir }, style]} {...rest} />;
}
