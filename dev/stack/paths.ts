import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds build output that the next run reuses. Git ignores it. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

/** The Expo project root of the browser preview. */
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
