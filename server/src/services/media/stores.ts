import { join } from 'node:path';
import type { Outgoing } from '../../utils/outgoing';
import type { Settings } from '../../utils/settings';
import { folderStore } from './folder-store';
import { s3Store } from './s3-store';

export const objectStoreFor = ({ s3, dataDir }: Settings, send: Outgoing) =>
  s3 ? s3Store(s3, send) : folderStore(join(dataDir, 'pages'));
