import { CARD_FOR_OFFICER, isRightToLeft, type Language } from '@notice/core';

const STYLE = `
  body { font: 10pt/1.35 sans-serif; }
  table { border-collapse: collapse; border: 1.5pt solid; }
  td { width: 3.1in; height: 1.9in; padding: 0.1in 0.15in; }
  td + td { border-left: 1pt dashed; }
  td p { margin: 0.04in 0; font-weight: bold; }`;

const paragraph = (text: string) => `<p>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</p>`;

/** A wallet card, with its two sides next to each other so that any printer can make it. */
export function rightsCardPage(language: Language, forHolder: string[], instructions: string) {
  const own = `lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}"`;
  return `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>
    <table><tr>
      <td lang="en">${CARD_FOR_OFFICER.map(paragraph).join('')}</td>
      <td ${own}>${forHolder.map(paragraph).join('')}</td>
    </tr></table>
    <div ${own}>${paragraph(instructions)}</div>`;
}
