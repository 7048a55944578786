import arabicBold from '../../../assets/fonts/arabic-bold.woff2';
import arabicName from '../../../assets/fonts/arabic-name.woff2';
import arabicRegular from '../../../assets/fonts/arabic-regular.woff2';
import bengaliBold from '../../../assets/fonts/bengali-bold.woff2';
import bengaliName from '../../../assets/fonts/bengali-name.woff2';
import bengaliRegular from '../../../assets/fonts/bengali-regular.woff2';
import chineseBold from '../../../assets/fonts/chinese-bold.woff2';
import chineseName from '../../../assets/fonts/chinese-name.woff2';
import chineseRegular from '../../../assets/fonts/chinese-regular.woff2';
import devanagariBold from '../../../assets/fonts/devanagari-bold.woff2';
import devanagariName from '../../../assets/fonts/devanagari-name.woff2';
import devanagariRegular from '../../../assets/fonts/devanagari-regular.woff2';
import europeanBold from '../../../assets/fonts/european-bold.woff2';
import europeanName from '../../../assets/fonts/european-name.woff2';
import europeanRegular from '../../../assets/fonts/european-regular.woff2';
import gurmukhiBold from '../../../assets/fonts/gurmukhi-bold.woff2';
import gurmukhiName from '../../../assets/fonts/gurmukhi-name.woff2';
import gurmukhiRegular from '../../../assets/fonts/gurmukhi-regular.woff2';
import { LANGUAGE_NAMES_FAMILY, SCRIPTS, type Script } from '../../utils/tokens';

const FILES = {
  european: { regular: europeanRegular, bold: europeanBold, name: europeanName },
  arabic: { regular: arabicRegular, bold: arabicBold, name: arabicName },
  chinese: { regular: chineseRegular, bold: chineseBold, name: chineseName },
  devanagari: { regular: devanagariRegular, bold: devanagariBold, name: devanagariName },
  gurmukhi: { regular: gurmukhiRegular, bold: gurmukhiBold, name: gurmukhiName },
  bengali: { regular: bengaliRegular, bold: bengaliBold, name: bengaliName },
};

const declared = new Set<string>();

/** The browser fetches a face when text first needs it, and shows the text in its own font meanwhile. */
function declare(family: string, url: string, weight: string) {
  if (declared.has(url)) return;
  declared.add(url);
  document.fonts.add(new FontFace(family, `url("${url}")`, { weight, display: 'swap' }));
}

export function loadFont(script: Script) {
  declare(SCRIPTS[script].family, FILES[script].regular, '400');
  declare(SCRIPTS[script].family, FILES[script].bold, '700');
  for (const { name } of Object.values(FILES)) declare(LANGUAGE_NAMES_FAMILY, name, '400');
}
