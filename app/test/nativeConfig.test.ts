import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { SCRIPTS } from '../src/utils/tokens';

// Reads the native projects that Expo generates. Nothing is compiled.

const APP = join(__dirname, '..');
const LEFT_OUT = ['node_modules', 'dist', 'src', 'test', 'ios', 'android', '.expo'];
let root;

function generated(platform, ending) {
  const folder = join(root, 'app', platform);
  const path = readdirSync(folder, { recursive: true }).find((entry) => entry.endsWith(ending));
  return readFileSync(join(folder, path), 'utf8');
}

beforeAll(() => {
  root = mkdtempSync(join(tmpdir(), 'prebuild-'));
  cpSync(APP, join(root, 'app'), { recursive: true, filter: (path) => !LEFT_OUT.includes(basename(path)) });
  symlinkSync(join(APP, '../node_modules'), join(root, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(root, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: join(root, 'app'),
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);
afterAll(() => rmSync(root, { recursive: true }));

describe('Android', () => {
  const manifest = () => generated('android', join('main', 'AndroidManifest.xml'));

  test('adds only the permissions that the app uses', () => {
    const asked = manifest()
      .match(/<uses-permission[^>]*>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'));
    const names = asked.map((tag) => /permission\.(\w+)/.exec(tag)[1]);
    expect(names.sort()).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  });

  test('makes no backup, update check or push registration', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
  });

  test('has a font for each script', () => {
    for (const { family } of Object.values(SCRIPTS))
      expect(generated('android', 'MainApplication.kt')).toContain(`"${family}"`);
  });
});

describe('iOS', () => {
  test('asks only for the camera, photos and Face ID', () => {
    expect(
      generated('ios', 'Info.plist')
        .match(/NS\w+(?=UsageDescription)/g)
        .sort(),
    ).toEqual(['NSCamera', 'NSFaceID', 'NSPhotoLibrary']);
  });

  test('has no push entitlement and makes no update check', () => {
    expect(generated('ios', '.entitlements')).not.toContain('aps-environment');
    expect(generated('ios', 'Info.plist')).not.toContain('remote-notification');
    expect(generated('ios', 'Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});

describe('The voice shortcut', () => {
  const LINK = 'notice-explainer://rights';
  const languages = readdirSync(join(APP, 'locales'), { withFileTypes: true }).filter((entry) => entry.isDirectory());

  test('Acceptance check 12: Siri and Assistant open the address of the rights guide', () => {
    expect(generated('ios', 'OpenRightsIntent.swift')).toContain(`URL(string: "${LINK}")`);
    expect(generated('ios', 'OpenRightsIntent.swift')).toContain('"Show my rights in \\(.applicationName)"');
    expect(generated('ios', 'project.pbxproj')).toContain('OpenRightsIntent.swift in Sources');
    expect(generated('ios', 'project.pbxproj')).toContain('AppShortcuts.strings in Resources');
    expect(generated('ios', 'Info.plist')).toContain('<string>notice-explainer</string>');
    expect(generated('android', 'shortcuts.xml')).toContain(`android:data="${LINK}"`);
    expect(generated('android', 'shortcuts.xml')).toContain('actions.intent.OPEN_APP_FEATURE');
    expect(generated('android', join('main', 'AndroidManifest.xml'))).toContain('@xml/shortcuts');
  });

  test.each(languages.map(({ name }) => name))('has its name and the permission prompts in %s', (language) => {
    const { permissions, voice } = JSON.parse(readFileSync(join(APP, 'locales', language, 'native.json'), 'utf8'));
    const folder = `${{ zh: 'zh-Hans', pt: 'pt-BR' }[language] ?? language}.lproj`;
    const values = language === 'en' ? 'values' : `values-${language}`;
    for (const prompt of Object.values(permissions))
      expect(generated('ios', join(folder, 'InfoPlist.strings'))).toContain(prompt);
    expect(generated('ios', join(folder, 'Localizable.strings'))).toContain(voice.title);
    expect(generated('android', join(values, 'voice.xml'))).toContain(voice.title.replaceAll("'", "\\'"));
    if (language === 'en') expect(generated('ios', 'Info.plist')).toContain(permissions.camera);
  });
});
