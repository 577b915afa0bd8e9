import { fork } from 'node:child_process';
import { once } from 'node:events';
import { URL } from 'node:url';

import { LOOPBACK_HOST } from '../stack/ports';

export interface TcpProxy {
  /** The target's URL, with the proxy's host and port. */
  url: string;
  /** Disabling closes the open connections, and every new one. */
  setDisabled: (isDisabled: boolean) => void;
  stop: () => void;
}

/**
 * The proxy is a process of its own. In the registers' event loop it would delay every database
 * round trip, and with it each transaction that waits for the bazaar lock.
 */
export async function startTcpProxy(targetUrl: string, defaultPort: number): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = [url.hostname, url.port || String(defaultPort)];
  const child = fork(require.resolve('./tcpProxyProcess'), target, { execArgv: ['--import=tsx'] });
  const [port] = (await once(child, 'message')) as [number];
  url.host = `${LOOPBACK_HOST}:${port}`;
  return {
    url: url.href,
    setDisabled: (isDisabled) => child.send(isDisabled),
    stop: () => child.kill(),
  };
}
