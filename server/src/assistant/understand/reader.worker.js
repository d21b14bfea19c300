import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./reader.worker.ts', import.meta.url)).default;
