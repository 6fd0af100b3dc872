/// <reference types="jest" />

/** Takes away what Node has and Hermes lacks, and puts React Native's globals in. */

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('./doubles/networking'),
);

const MISSING = ['crypto', 'TextDecoder', 'fetch', 'Headers', 'Request'];
const HERMES_INTL = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

const define = (name: string, value: unknown): unknown =>
  Object.defineProperty(globalThis, name, {
    value,
    configurable: true,
    writable: true,
  });

MISSING.forEach(name => define(name, undefined));
Object.getOwnPropertyNames(Intl)
  .filter(name => !HERMES_INTL.includes(name))
  .forEach(name => Reflect.deleteProperty(Intl, name));

const {URL, URLSearchParams} = jest.requireActual(
  'react-native/Libraries/Blob/URL',
);
const {AbortController, AbortSignal} = jest.requireActual(
  'abort-controller/dist/abort-controller',
);
Object.entries({
  URL,
  URLSearchParams,
  AbortController,
  AbortSignal,
  XMLHttpRequest: jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default,
  // Renders follow React's own schedule, as they do on a phone.
  IS_REACT_ACT_ENVIRONMENT: false,
}).forEach(([name, value]) => define(name, value));
jest.requireActual('react-native/Libraries/Network/fetch');

export {};
