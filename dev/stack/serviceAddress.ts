/** A service's URL, with the environment variable that overrides it. */
export interface ServiceAddress {
  variableName: string;
  url: string;
}

export function readServiceAddress(variableName: string, defaultUrl: string): ServiceAddress {
  const url = process.env[variableName] ?? defaultUrl;
  if (!URL.canParse(url)) {
    throw new Error(`${variableName} must be a URL such as ${defaultUrl}`);
  }
  return { variableName, url };
}

/** The message has one line, and omits the URL's password. */
export function createConnectionError(
  serviceName: string,
  { variableName, url }: ServiceAddress,
  cause: unknown,
): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(
    `Cannot connect to ${serviceName} at ${new URL(url).host} (${message || String(code)}): ` +
      `start it, or set ${variableName}.`,
    { cause },
  );
}
