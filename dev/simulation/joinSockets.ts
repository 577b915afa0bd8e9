import { pipeline, type Duplex } from 'node:stream';

/** Copies data in both directions, and destroys both sockets when either ends. */
export function joinSockets(first: Duplex, second: Duplex): void {
  function destroySockets(): void {
    first.destroy();
    second.destroy();
  }
  pipeline(first, second, destroySockets);
  pipeline(second, first, destroySockets);
}
