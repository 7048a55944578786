// What the app and the server both use. Reading letters and answering questions have their own entry points
// (`./understand`, `./chat`), which keeps their data out of the app's bundle.
export * from './services/compose';
export * from './services/links';
export * from './services/rights';
export * from './services/secrets';
export * from './services/words';
export * from './utils/account';
export * from './utils/calendar';
export * from './utils/directory';
export * from './utils/facts';
export * from './utils/fill';
export * from './utils/kinds';
export * from './utils/languages';
export * from './utils/questions';
export * from './utils/reading';
export { foldTyped } from './utils/fold';
