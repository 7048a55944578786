// The worker's entry when the server runs from its TypeScript source. The build puts the compiled tasks in its place.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./tasks.ts', import.meta.url)).default;
