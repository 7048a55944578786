const { existsSync, readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const LOCALES = join(__dirname, '../../locales');
const fileOf = (language) => join(LOCALES, language, 'native.json');

/** The words that the phone itself shows or hears, for each language that has them. */
const NATIVE_WORDS = Object.fromEntries(
  readdirSync(LOCALES)
    .filter((language) => existsSync(fileOf(language)))
    .map((language) => [language, JSON.parse(readFileSync(fileOf(language), 'utf8'))]),
);

const appleLocale = (language) => ({ zh: 'zh-Hans', pt: 'pt-BR' })[language] ?? language;

/** Expo's `locales` setting, which writes each language's InfoPlist.strings. */
const PERMISSION_LOCALES = Object.fromEntries(
  Object.entries(NATIVE_WORDS).map(([language, { permissions }]) => [
    appleLocale(language),
    {
      ios: {
        NSCameraUsageDescription: permissions.camera,
        NSPhotoLibraryUsageDescription: permissions.photos,
        NSFaceIDUsageDescription: permissions.faceId,
      },
    },
  ]),
);

module.exports = { NATIVE_WORDS, PERMISSION_LOCALES, appleLocale };
