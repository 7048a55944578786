import { readdirSync } from 'node:fs';
import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();
const rulesBrokenBy = async (filePath, code) =>
  (await eslint.lintText(code, { filePath }))[0].messages.map(({ ruleId }) => ruleId);

const SCREEN = 'app/src/components/screens/HomeScreen.tsx';
const SERVICE = 'app/src/services/words.ts';

test('app/src holds exactly the four folders', () => {
  expect(readdirSync('app/src')).toEqual(['components', 'hooks', 'services', 'utils']);
});

test.each([
  [SCREEN, "fetch('/health');"],
  [SERVICE, "globalThis['fetch']('/health');"],
  [SERVICE, 'new XMLHttpRequest();'],
  [SERVICE, "navigator.sendBeacon('/x');"],
  [SERVICE, "import('react-native-sse');"],
  [SCREEN, "import 'react-native-webview';"],
  [SCREEN, 'export const page = <iframe />;'],
  [SCREEN, "export const source = { uri: 'https://example.com/a.png' };"],
  [SCREEN, "import { Linking } from 'react-native'; Linking.openURL('x');"],
  [SERVICE, "window.open('x');"],
  [SCREEN, "export { TextInput } from 'react-native';"],
  [SCREEN, 'export const field = <input type="password" />;'],
  [SERVICE, "export { getExpoPushTokenAsync } from 'expo-notifications';"],
  [SERVICE, "// eslint-disable-next-line doors/only-door\nfetch('/health');"],
  ['server/src/app.ts', "fetch('/health');"],
  ['server/src/app.ts', "import 'node:https';"],
  ['server/src/app.ts', "import 'node:child_process';"],
  ['server/src/app.ts', "import 'pg';"],
  ['core/src/index.ts', "import 'node:fs';"],
  ['core/src/index.ts', 'Date.now();'],
])('%s may not hold: %s', async (file, code) => expect(await rulesBrokenBy(file, code)).toContain('doors/only-door'));

test.each([
  [SCREEN, "import '../../services/words';"],
  [SCREEN, "export type { AppWords } from '../../services/words';"],
  [SERVICE, "import '../components/App';"],
  ['app/src/utils/routes.ts', "import '../services/words';"],
  ['server/src/utils/errors.ts', "import '../services/db';"],
])('%s may not import upward: %s', async (file, code) => {
  expect(await rulesBrokenBy(file, code)).toContain('import-x/no-restricted-paths');
});

test('the door itself may make requests', async () => {
  expect(await rulesBrokenBy('app/src/services/api/door.ts', "fetch('/health');")).toEqual([]);
});
