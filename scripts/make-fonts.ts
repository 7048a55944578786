// Cuts the app's fonts from Noto Sans: `npx tsx scripts/make-fonts.ts`. The results are committed.
// Run it again when the Chinese words change, since that font holds only the characters that they use.
import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGE_NAMES } from '@notice/core';

type Subset = (font: Buffer, text: string, options: { targetFormat: 'sfnt' | 'woff2' }) => Promise<Buffer>;
const subsetFont = createRequire(import.meta.url)('subset-font') as Subset;

const ROOT = join(import.meta.dirname, '..');
const OUT = join(ROOT, 'app/assets/fonts');
const WEIGHTS = { regular: '400Regular', bold: '700Bold' };

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

const chineseWords = ['app', 'core']
  .map((workspace) => join(ROOT, workspace, 'locales/zh'))
  .filter(existsSync)
  .flatMap((folder) => readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8')))
  .join('');

const SHARED = range(0x20, 0xff) + range(0x2000, 0x206f) + '\u25cc';
const DANDAS = range(0x964, 0x965);
const FONTS = {
  european: [
    'noto-sans@0.4.2',
    range(0x100, 0x1b0) + range(0x2b9, 0x323) + range(0x400, 0x491) + range(0x1ea0, 0x1ef9) + '№',
  ],
  arabic: ['noto-sans-arabic@0.4.3', range(0x600, 0x6ff)],
  devanagari: ['noto-sans-devanagari@0.4.2', range(0x900, 0x97f)],
  gurmukhi: ['noto-sans-gurmukhi@0.4.1', range(0xa00, 0xa7f) + DANDAS],
  bengali: ['noto-sans-bengali@0.4.4', range(0x980, 0x9ff) + DANDAS],
  chinese: ['noto-sans-sc@0.4.4', chineseWords + LANGUAGE_NAMES.zh],
} as const;

/** Unpacked on demand: the Chinese family alone would add 90 MB to every install. */
function unpack(name: string, folder: string) {
  const archive = execFileSync('npm', ['pack', '--silent', `@expo-google-fonts/${name}`], { cwd: folder });
  execFileSync('tar', ['-xzf', String(archive).trim()], { cwd: folder });
  return join(folder, 'package');
}

for (const [script, [name, characters]] of Object.entries(FONTS)) {
  const folder = mkdtempSync(join(tmpdir(), 'fonts-'));
  const source = unpack(name, folder);
  for (const [weight, style] of Object.entries(WEIGHTS)) {
    const file = readdirSync(join(source, style)).find((entry) => entry.endsWith('.ttf')) ?? '';
    const font = readFileSync(join(source, style, file));
    const write = async (output: string, text: string) =>
      writeFileSync(
        join(OUT, output),
        await subsetFont(font, text, { targetFormat: output.endsWith('.ttf') ? 'sfnt' : 'woff2' }),
      );

    await write(`${script}-${weight}.ttf`, SHARED + characters);
    await write(`${script}-${weight}.woff2`, SHARED + characters);
    // A few letters each, so that the web's language list needs no whole font.
    const names = [...Object.values(LANGUAGE_NAMES).join('')].filter(
      (letter) => characters.includes(letter) && letter > '\u00ff',
    );
    if (weight === 'regular') await write(`${script}-name.woff2`, names.join(''));
  }
  if (script === 'european' || script === 'chinese')
    copyFileSync(join(source, 'LICENSE_FONT'), join(OUT, `LICENSE-${script}.txt`));
  rmSync(folder, { recursive: true });
}
