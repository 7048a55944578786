import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** Moves the keyboard and screen readers to a screen when it is shown. Phones do this by themselves; browsers do not. */
export function useFocusOnArrival() {
  const ref = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      // The navigator reveals the screen one frame later.
      const frame = requestAnimationFrame(() => {
        const screen = ref.current as unknown as HTMLElement | null;
        const placed = screen?.contains(document.activeElement) || document.activeElement?.closest('[aria-modal]');
        if (!placed) screen?.focus({ preventScroll: true });
      });
      return () => cancelAnimationFrame(frame);
    }, []),
  );
  return ref;
}
