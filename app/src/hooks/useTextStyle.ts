import type { Language } from '@notice/core';
import { Platform, type TextStyle } from 'react-native';
import {
  LANGUAGE_NAMES_FAMILY,
  SCRIPTS,
  scriptOf,
  TALL_LINE_HEIGHT,
  TEXT_VARIANTS,
  type TextVariant,
} from '../utils/tokens';
import { useWords } from './useWords';

const ROOT_FONT_SIZE = 16;
const web = Platform.OS === 'web';

/** A length that grows with the reader's text size. Browsers apply that setting only to `rem`. */
const scalable = (points: number) => (web ? (`${points / ROOT_FONT_SIZE}rem` as unknown as number) : points);

export function useTextStyle(variant: TextVariant, bold?: boolean, language?: Language): TextStyle {
  const chosen = useWords().language;
  const { family, tall } = SCRIPTS[scriptOf(language ?? chosen)];
  const preset = TEXT_VARIANTS[variant];
  return {
    fontFamily: web
      ? `"${family}", "${SCRIPTS[scriptOf(chosen)].family}", "${LANGUAGE_NAMES_FAMILY}", system-ui, sans-serif`
      : family,
    fontWeight: (bold ?? preset.bold) ? '700' : '400',
    fontSize: scalable(preset.size),
    lineHeight: scalable(tall ? preset.size * TALL_LINE_HEIGHT : preset.lineHeight),
  };
}
