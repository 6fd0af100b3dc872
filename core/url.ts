// React Native's own URL misreads hosts, so it must never decide where a token goes.
import {URL} from 'whatwg-url-minimum';

export type AddressFault = 'empty' | 'malformed' | 'insecure' | 'credentials';

const isLoopback = ({hostname}: URL): boolean =>
  hostname === 'localhost' ||
  hostname === '[::1]' ||
  /^127(\.\d+){3}$/.test(hostname);

const isSecure = (url: URL): boolean =>
  url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));

/** A server's address as people type or paste it, with no trailing slash. */
export function readServerAddress(
  typed: string,
): {url: string} | {fault: AddressFault} {
  const text = typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .trim();
  if (!text) {
    return {fault: 'empty'};
  }
  const hasScheme = /^([a-z][a-z\d+.-]*:\/|https?:)/i.test(text);
  const url = URL.parse(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol)) {
    return {fault: 'malformed'};
  }
  if (!isSecure(url)) {
    return {fault: 'insecure'};
  }
  if (url.username || url.password) {
    return {fault: 'credentials'};
  }
  return {url: url.origin + url.pathname.replace(/\/+$/, '')};
}

/** The absolute form of `reference`, or nothing if it is not safe to request. */
export function resolveUrl(reference: string, base: string): string | null {
  const url = URL.parse(reference, base);
  return url && isSecure(url) ? url.href : null;
}

export const originOf = (url: string): string | undefined =>
  URL.parse(url)?.origin;

export function withQuery(
  address: string,
  query: Record<string, string | undefined>,
): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      url.searchParams.set(name, value);
    }
  }
  return url.href;
}
