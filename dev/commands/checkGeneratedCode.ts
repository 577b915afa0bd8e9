import { hashFiles, listFiles } from '../stack/files';
import { runCommand, runMain } from '../stack/processes';

const OUTPUT_DIRECTORIES = ['server/api', 'server/internal/database/dbgen', 'src/api/generated'];

function hashDirectory(directory: string): string {
  return hashFiles(listFiles(directory));
}

async function checkGeneratedCode(): Promise<void> {
  const previousHashes = OUTPUT_DIRECTORIES.map(hashDirectory);
  await runCommand('npm', ['run', '--silent', 'generate']);
  const changedDirectories = OUTPUT_DIRECTORIES.filter(
    (directory, index) => hashDirectory(directory) !== previousHashes[index],
  );
  if (changedDirectories.length > 0) {
    throw new Error(
      `Generated code was outdated in ${changedDirectories.join(', ')}. Commit the regenerated files.`,
    );
  }
}

runMain(checkGeneratedCode);
