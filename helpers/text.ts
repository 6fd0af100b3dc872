import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import {useMemo} from 'react';
import {createIntl, useIntl} from 'react-intl';

/** A screen's words. `scope.key` is the id that a translation would use. */
export interface Messages<Key extends string> {
  scope: string;
  english: Record<Key, string>;
}

export type Say<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

export const intl = createIntl({locale: 'en', defaultLocale: 'en'});

export const sayFrom =
  <Key extends string>(
    {scope, english}: Messages<Key>,
    language = intl,
  ): Say<Key> =>
  (key, values) =>
    language.formatMessage(
      {id: `${scope}.${key}`, defaultMessage: english[key]},
      values,
    );

export function useText<Key extends string>(messages: Messages<Key>): Say<Key> {
  const language = useIntl();
  return useMemo(() => sayFrom(messages, language), [messages, language]);
}
