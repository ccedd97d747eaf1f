import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..', '..');
export const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
