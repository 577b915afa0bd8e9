import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

/** Lists the files at or below `relativePath`. Paths are relative to the repository root. */
export function listFiles(relativePath: string): string[] {
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!statSync(absolutePath).isDirectory()) {
    return [relativePath];
  }
  return readdirSync(absolutePath)
    .sort()
    .flatMap((name) => listFiles(`${relativePath}/${name}`));
}

export function readRepositoryFile(relativePath: string): Buffer {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath));
}

/** Returns one digest of the files' names and contents. */
export function hashFiles(relativePaths: string[]): string {
  const hash = createHash('sha256');
  for (const relativePath of relativePaths) {
    hash.update(`\0${relativePath}\0`).update(readRepositoryFile(relativePath));
  }
  return hash.digest('hex');
}
