interface Deferred {
  promise: Promise<void>;
  resolve: () => void;
}

/** `Promise.withResolvers` needs Node 22. */
export function createDeferred(): Deferred {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
