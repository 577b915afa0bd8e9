import express from 'express';
import { existsSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { runExpoExport } from './expoCli';
import { hashFiles, listFiles } from './files';
import { PREVIEW_DIRECTORY } from './paths';
import { closeHttpServer, listenOnLoopback, LOOPBACK_HOST } from './ports';

/** Only `development` has React's warnings, and only `production` has a release's speed. */
type BuildMode = 'development' | 'production';

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

const SOURCE_PATHS = [
  'App.tsx',
  'assets',
  'dev/app.json',
  'dev/index.tsx',
  'dev/metro.config.js',
  'dev/stand-ins',
  'package-lock.json',
  'src',
];

function getOutputDirectory(mode: BuildMode): string {
  return path.join(PREVIEW_DIRECTORY, '.expo', `preview-${mode}`);
}

/** Exports the browser preview as static files, unless its sources are unchanged. */
export async function exportPreview(mode: BuildMode): Promise<void> {
  const sourceFiles = SOURCE_PATHS.flatMap(listFiles).filter((file) => !/\.test\.tsx?$/.test(file));
  const outputDirectory = getOutputDirectory(mode);
  const stampPath = path.join(outputDirectory, `${hashFiles(sourceFiles)}.stamp`);
  if (existsSync(stampPath)) {
    return;
  }
  const modeArguments = mode === 'development' ? ['--dev'] : [];
  await runExpoExport(
    ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory, ...modeArguments],
    { workingDirectory: PREVIEW_DIRECTORY },
  );
  writeFileSync(stampPath, '');
}

/** Serves the output of `exportPreview` on a free port. */
export async function startPreviewServer(mode: BuildMode): Promise<PreviewServer> {
  const server = createServer(express().use(express.static(getOutputDirectory(mode))));
  const port = await listenOnLoopback(server);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    stop: () => closeHttpServer(server),
  };
}
