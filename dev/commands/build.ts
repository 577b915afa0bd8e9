import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readAppConfig } from '../../src/config/appConfig';
import { runExpoExport } from '../stack/expoCli';
import { listFiles, readRepositoryFile } from '../stack/files';
import { runMain } from '../stack/processes';
import { findDevModules, findTestLogins } from './bundleInspection';

const PLATFORMS = ['ios', 'android'];

/**
 * Metro caches modules below TMPDIR, with the `EXPO_PUBLIC_*` values inlined but not in the cache
 * key. Each configuration therefore needs a directory of its own.
 */
function createCacheDirectory(): string {
  const digest = createHash('sha256').update(JSON.stringify(readAppConfig())).digest('hex');
  const directory = path.join(tmpdir(), `tagtill-build-${digest.slice(0, 16)}`);
  mkdirSync(directory, { recursive: true });
  return directory;
}

function checkBundle(platform: string): void {
  const sourceMapPaths = listFiles(`dist/_expo/static/js/${platform}`).filter((file) =>
    file.endsWith('.map'),
  );
  if (sourceMapPaths.length !== 1) {
    throw new Error(`Expected 1 source map for ${platform}, found ${sourceMapPaths.length}`);
  }
  const [sourceMapPath] = sourceMapPaths;
  const bundlePath = sourceMapPath.replace(/\.map$/, '');
  const { sources } = JSON.parse(String(readRepositoryFile(sourceMapPath))) as {
    sources: string[];
  };
  if (!sources.includes('/App.tsx')) {
    throw new Error(`${sourceMapPath} lacks /App.tsx, so its paths have an unexpected form`);
  }

  const findings = [...findDevModules(sources), ...findTestLogins(readRepositoryFile(bundlePath))];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code or data: ${findings.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, and no test login`);
}

async function buildBundles(): Promise<void> {
  // The hermes-compiler package has no executable for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await runExpoExport(['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])], {
    environment: { TMPDIR: createCacheDirectory() },
  });
  PLATFORMS.forEach(checkBundle);
}

runMain(buildBundles);
