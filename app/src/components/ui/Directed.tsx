import type { Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useWords } from '../../hooks/useWords';

interface Props extends ViewProps {
  direction?: 'ltr' | 'rtl';
  ref?: Ref<View>;
}

/** Lays its children out in the direction of the language in use, with no restart. */
export function Directed({ direction, style, ...rest }: Props) {
  const chosen = useWords().direction;
  const dir = direction ?? chosen;
  if (Platform.OS === 'web') return <View {...{ dir }} style={style} {...rest} />;
  return <View style={[{ direction: dir }, style]} {...rest} />;
}
