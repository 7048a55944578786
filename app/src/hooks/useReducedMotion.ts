import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers late, so its last answer is kept for whatever mounts next.
let reduced = false;

function subscribe(notify: () => void) {
  function update(value: boolean) {
    reduced = value;
    notify();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription?.remove();
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);
