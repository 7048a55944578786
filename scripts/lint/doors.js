import { join, relative, sep } from 'node:path';

// Each way to reach the outside, or to ask the user for text, has one place where it may be used.
// `names` are matched as identifiers, properties and JSX tags; `modules` as imports; `texts` in string literals.
const DOORS = [
  {
    within: 'app/',
    only: ['app/src/services/api/'],
    message: 'Every request goes through services/api, which reaches only our backend.',
    names:
      /^(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|RTCPeerConnection|WebTransport|importScripts|downloadFileAsync|downloadAsync|uploadAsync|createUploadTask|createDownloadResumable)$/,
    modules: /^(openapi-fetch|react-native-sse|expo\/fetch|axios|ky|react-native-blob-util)$/,
  },
  {
    within: 'app/',
    only: ['app/src/services/links/'],
    message: 'Links open only through services/links, which checks the allow-list.',
    names: /^(openURL|canOpenURL|openBrowserAsync|openAuthSessionAsync)$/,
    members: /^(window|globalThis)\.open$|location\.(assign|replace|href)$/,
    modules: /^expo-web-browser$/,
  },
  {
    within: 'app/',
    only: ['app/src/components/ui/TextField.tsx'],
    message: 'Every text field is a TextField, whose purposes include no government login.',
    names: /^(TextInput|textarea)$/,
    tags: /^(input|form)$/,
  },
  {
    within: 'app/',
    only: ['app/src/services/print/'],
    message: 'Only printing may use a frame, and only for our own text.',
    tags: /^iframe$/,
    texts: /^iframe$/,
  },
  {
    within: 'app/',
    only: [],
    message: 'The app embeds no outside page, image or font, and registers with no outside service.',
    names: /^(WebView|prefetch|getExpoPushTokenAsync|getDevicePushTokenAsync)$/,
    modules: /webview|^expo-updates$|sentry|analytics|firebase|crashlytics/i,
    texts: /(^|["'(\s])(https?|wss?):\/\/(?!www\.w3\.org\/)\w|^\/\/\w+\./,
  },
  {
    within: 'server/',
    only: ['server/src/utils/outgoing.ts'],
    message: 'The server makes requests only through utils/outgoing, to hosts in its settings.',
    names: /^(fetch|WebSocket|EventSource|createRemoteJWKSet)$/,
    modules: /^(node:)?(https?|http2|net|tls|dgram|dns(\/promises)?)$|^(undici|axios|got|ws)$/,
  },
  {
    within: 'server/',
    only: ['server/src/services/db/'],
    message: 'Only services/db connects to a database or starts a process.',
    modules: /^(pg|(node:)?child_process)$/,
  },
  {
    within: 'core/',
    only: [],
    message: 'Core is pure: no Node, DOM or React, and today is an argument.',
    modules: /^(node:|react|expo|fs$|path$)/,
    members: /^(Date\.now|Math\.random)$/,
  },
];

const ROOT = join(import.meta.dirname, '../..');

const onlyDoor = {
  create(context) {
    const file = relative(ROOT, context.filename).replaceAll(sep, '/');
    const shut = DOORS.filter(
      ({ within, only }) => file.startsWith(within) && !only.some((place) => file.startsWith(place)),
    );
    const check = (kind, text, node) => {
      for (const door of shut)
        if (typeof text === 'string' && door[kind]?.test(text)) context.report({ node, message: door.message });
    };
    const checkModule = (node) => node.importKind !== 'type' && check('modules', node.source?.value, node);
    return {
      'Identifier, JSXIdentifier': (node) => check('names', node.name, node),
      MemberExpression(node) {
        if (node.computed) check('names', node.property.value, node);
        check('members', context.sourceCode.getText(node), node);
      },
      JSXOpeningElement: (node) => check('tags', node.name.name, node),
      Literal: (node) => check('texts', node.value, node),
      TemplateElement: (node) => check('texts', node.value.cooked, node),
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': checkModule,
      'CallExpression[callee.name="require"]': (node) => check('modules', node.arguments[0]?.value, node),
    };
  },
};

export const doors = { rules: { 'only-door': onlyDoor } };
