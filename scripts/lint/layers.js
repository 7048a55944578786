import { join } from 'node:path';

const ban = (target, ...from) => from.map((folder) => ({ target, from: folder }));
const app = (folder) => `app/src/${folder}`;

/** Imports run one way: components, hooks, services, utils. The app and the server share only core. */
export const layers = {
  'import-x/no-restricted-paths': [
    'error',
    {
      basePath: join(import.meta.dirname, '../..'),
      zones: [
        ...ban(app('components'), app('services')),
        ...ban(app('hooks'), app('components')),
        ...ban(app('services'), app('components'), app('hooks')),
        ...ban(app('utils'), app('components'), app('hooks'), app('services')),
        ...ban('app', 'server'),
        ...ban('server', 'app'),
        ...ban('server/src/utils', 'server/src/services', 'server/src/hooks'),
        ...ban('core', 'app', 'server'),
        ...ban('core/src/utils', 'core/src/services'),
      ],
    },
  ],
};
