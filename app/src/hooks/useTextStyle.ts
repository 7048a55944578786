import type { Language } from '@notice/core';
import { Platform, type TextStyle } from 'react-native';
import {
  LANGUAGE_NAMES_FAMILY,
  ROOT_FONT_SIZE,
  SCRIPTS,
  scriptOf,
  TALL_LINE_HEIGHT,
  TEXT_VARIANTS,
  type TextVariant,
} from '../utils/tokens';
import { useWords } from './useWords';

/**
 * Browsers apply the reader's text size only to `rem`. As on phones, large type grows by as much as body text does,
 * not in proportion, so that a title's words still fit on a line.
 */
function webSize(points: number) {
  const growing = Math.min(points, TEXT_VARIANTS.body.size);
  return `calc(${growing / ROOT_FONT_SIZE}rem + ${points - growing}px)`;
}

export function useTextStyle(variant: TextVariant, bold?: boolean, language?: Language): TextStyle {
  const chosen = useWords().language;
  const { family, tall } = SCRIPTS[scriptOf(language ?? chosen)];
  const preset = TEXT_VARIANTS[variant];
  const fontWeight = (bold ?? preset.bold) ? '700' : '400';
  const lineHeight = tall ? preset.size * TALL_LINE_HEIGHT : preset.lineHeight;
  if (Platform.OS !== 'web') return { fontFamily: family, fontWeight, fontSize: preset.size, lineHeight };

  const css = {
    fontFamily: `"${family}", "${SCRIPTS[scriptOf(chosen)].family}", "${LANGUAGE_NAMES_FAMILY}", system-ui, sans-serif`,
    fontWeight,
    fontSize: webSize(preset.size),
    lineHeight: `${lineHeight / preset.size}em`,
  };
  return css as unknown as TextStyle;
}
