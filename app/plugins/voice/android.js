const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const { NATIVE_WORDS } = require('./words');

const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const META_DATA = 'android.app.shortcuts';

function shortcuts(link, packageName) {
  const intent = {
    $: {
      'android:action': 'android.intent.action.VIEW',
      'android:data': link,
      'android:targetPackage': packageName,
      'android:targetClass': `${packageName}.MainActivity`,
    },
  };
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: { $: { 'android:name': CAPABILITY }, intent },
      shortcut: {
        $: { 'android:shortcutId': 'rights', 'android:shortcutShortLabel': '@string/rights_shortcut' },
        intent,
        'capability-binding': {
          $: { 'android:key': CAPABILITY },
          'parameter-binding': { $: { 'android:key': 'feature', 'android:value': '@array/rights_names' } },
        },
      },
    },
  };
}

/** Assistant has its own sentences ("Open ... in ..."), so it takes the feature's name and not our phrases. */
const names = (title) => ({
  resources: {
    string: [{ $: { name: 'rights_shortcut' }, _: title }],
    'string-array': [{ $: { name: 'rights_names' }, item: ['@string/rights_shortcut'] }],
  },
});

/** An App Action, and a launcher shortcut, that open `link`. */
module.exports = function withAppAction(config, link) {
  const declared = withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const others = (activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA);
    activity['meta-data'] = [...others, { $: { 'android:name': META_DATA, 'android:resource': '@xml/shortcuts' } }];
    return mod;
  });

  async function writeResources(mod) {
    const write = (file, xml) =>
      XML.writeXMLAsync({ path: join(mod.modRequest.platformProjectRoot, 'app/src/main/res', file), xml });
    await write('xml/shortcuts.xml', shortcuts(link, mod.android.package));
    for (const [language, { voice }] of Object.entries(NATIVE_WORDS))
      await write(`values${language === 'en' ? '' : `-${language}`}/voice.xml`, names(voice.title));
    return mod;
  }
  return withDangerousMod(declared, ['android', writeResources]);
};
