export { call } from './client';
export { setTokenSupplier } from './door';
export { streamEvents } from './events';
export { explainNotice, type Progress } from './explain';
export { download, upload } from './files';
export type { FileBytes } from './multipart';
export { backendOrigin } from './origin';
export type { Problem, Result } from './problem';
