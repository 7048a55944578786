import { isolateLeftToRight } from '@notice/core';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';
import { useCramped } from '../../hooks/useCramped';

const WORD_JOINER = '\u2060';
const ON_ONE_LINE = { whiteSpace: 'nowrap' } as TextStyle;

/** A phone or form number in a sentence: not broken at a hyphen, nor shown last group first after Arabic letters. */
export function WholeNumber({ value, rightToLeft }: { value: string; rightToLeft: boolean }) {
  const ordered = rightToLeft ? isolateLeftToRight(value) : value;
  if (useCramped()) return ordered;
  if (Platform.OS === 'web') return <NativeText style={ON_ONE_LINE}>{ordered}</NativeText>;
  return ordered.replaceAll('-', `-${WORD_JOINER}`);
}
