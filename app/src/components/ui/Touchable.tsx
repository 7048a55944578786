import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '../../utils/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: thumb-sized, and dimmed while it is held. */
export function Touchable({ style, role = 'button', onPress, ...rest }: TouchableProps) {
  // In a browser the space bar works a switch or a choice, but react-native-web gives it only to buttons.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [{ minHeight: size.target, minWidth: size.target }, style, pressed && { opacity: 0.65 }]}
      {...(Platform.OS === 'web' && role !== 'button' && role !== 'link' ? { onKeyDown } : {})}
      {...rest}
    />
  );
}
