import { TEST_LOGINS } from '../demo/testLogins';

/** `sources` are a source map's paths, which Metro writes relative to the repository root. */
export function findDevModules(sources: string[]): string[] {
  return sources.filter((source) => /^\/?(dev|e2e)\//.test(source));
}

/** Hermes bytecode stores an ASCII string as its bytes, so `bundle` can be source or bytecode. */
export function findTestLogins(bundle: Buffer): string[] {
  const values = Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]);
  return [...new Set(values)].filter((value) => bundle.includes(value));
}
