const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { NATIVE_WORDS, appleLocale } = require('./words');

/** Those of our languages that Siri understands. */
const SIRI_LANGUAGES = ['en', 'es', 'ar', 'zh', 'pt', 'fr', 'ru', 'vi'];
const { voice: english } = NATIVE_WORDS.en;

const quote = JSON.stringify;

const swift = (link) => `import AppIntents
import UIKit

@available(iOS 16.0, *)
struct OpenRightsIntent: AppIntent {
  static let title: LocalizedStringResource = ${quote(english.title)}
  static let openAppWhenRun = true

  @MainActor
  func perform() async throws -> some IntentResult {
    _ = await UIApplication.shared.open(URL(string: ${quote(link)})!)
    return .result()
  }
}

@available(iOS 16.0, *)
struct RightsShortcuts: AppShortcutsProvider {
  static var appShortcuts: [AppShortcut] {
    AppShortcut(
      intent: OpenRightsIntent(),
      phrases: [${english.phrases.map((phrase) => quote(phrase).replace('{app}', '\\(.applicationName)')).join(', ')}],
      shortTitle: ${quote(english.title)},
      systemImageName: "checkmark.shield"
    )
  }
}
`;

const strings = (pairs) => pairs.map(([key, value]) => `${quote(key)} = ${quote(value)};\n`).join('');
const withAppName = (phrase) => phrase.replace('{app}', () => '${applicationName}');

function tablesOf(language, { title, phrases }) {
  const tables = { 'Localizable.strings': strings([[english.title, title]]) };
  if (SIRI_LANGUAGES.includes(language))
    tables['AppShortcuts.strings'] = strings(
      english.phrases.map((key, index) => [key, phrases[index]].map(withAppName)),
    );
  return tables;
}

/** An App Intent that opens `link`, with the phrases that Siri listens for. */
module.exports = (config, link) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    const { addBuildSourceFileToGroup, addResourceFileToGroup, ensureGroupRecursively } = IOSConfig.XcodeUtils;
    const project = mod.modResults;

    function add(addToGroup, groupName, name, text) {
      const filepath = `${groupName}/${name}`;
      const path = join(platformProjectRoot, filepath);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, text);
      ensureGroupRecursively(project, groupName);
      if (!project.hasFile(filepath)) addToGroup({ filepath, groupName, project, isBuildFile: true });
    }

    add(addBuildSourceFileToGroup, projectName, 'OpenRightsIntent.swift', swift(link));
    for (const [language, { voice }] of Object.entries(NATIVE_WORDS)) {
      for (const [name, text] of Object.entries(tablesOf(language, voice)))
        add(addResourceFileToGroup, `${projectName}/Voice/${appleLocale(language)}.lproj`, name, text);
    }
    return mod;
  });
