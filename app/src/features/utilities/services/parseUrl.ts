// Imported, so that Hermes, the browser preview and the tests use one parser.
import { URL } from "whatwg-url-minimum";

const DEFAULT_PORTS: Record<string, string> = {
  http: "80",
  https: "443",
  ws: "80",
  wss: "443",
  ftp: "21",
};
// "localhost:3000" is a host and a port, although it has the form of a scheme.
const SCHEME = /^(tel:|sms:|[a-z][a-z\d+.-]*:(?!\d{1,5}([/?#]|$)))/i;

export interface UrlParts {
  protocol: string;
  username: string;
  host: string;
  port: string;
  isDefaultPort: boolean;
  path: string;
  queryPairs: [name: string, value: string][];
  hash: string;
}

function decodeForDisplay(text: string): string {
  try {
    return decodeURI(text);
  } catch {
    // A stray percent sign is valid in a URL, and stays as it is.
    return text;
  }
}

/** Returns null for text that is not a URL. An address with no scheme is read as https. */
export function parseUrl(text: string): UrlParts | null {
  const address = text.trim();
  const url = URL.parse(
    SCHEME.test(address) ? address : `https://${address.replace(/^\/\//, "")}`,
  );
  if (!url) return null;
  const protocol = url.protocol.slice(0, -1);
  return {
    protocol,
    username: decodeForDisplay(url.username),
    host: url.hostname,
    port: url.port || (DEFAULT_PORTS[protocol] ?? ""),
    isDefaultPort: url.port === "",
    path: decodeForDisplay(url.pathname),
    queryPairs: [...url.searchParams],
    hash: decodeForDisplay(url.hash.slice(1)),
  };
}
