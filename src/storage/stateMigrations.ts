import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';

/** The format version of the persisted Redux state. A change to a persisted slice raises it. */
export const STATE_VERSION = 1;

/** The entry with key N converts a state of version N - 1. */
const MIGRATIONS: MigrationManifest = {};

/** Rejects a state from a later release, which this one would damage by rewriting it. */
export async function migrateState(storedState: PersistedState): Promise<PersistedState> {
  if (storedState && storedState._persist.version > STATE_VERSION) {
    throw new Error(
      `The stored state version must be at most ${STATE_VERSION}, received ${storedState._persist.version}`,
    );
  }
  return createMigrate(MIGRATIONS)(storedState, STATE_VERSION);
}
