/** A port and a path can also stand between a colon and an `@`, so those are left alone. */
const PASSWORD = /(?<=^\w+:\/\/[^:/[]*:)(?!\d+\/).*(?=@)/s;

/** Escapes a password that was pasted into an address as it is typed elsewhere. */
export const escapePassword = (address: string): string =>
  address.replace(PASSWORD, password =>
    encodeURIComponent(password).replace(/%25(?=[\da-f]{2})/gi, '%'),
  );

/** Cuts each address in a text down to its host, since cameras also take passwords in paths. */
export const hideSecrets = (text: string): string =>
  text.replace(/:\/\/(?:.*@)?([\w.:[\]-]*)\S*/g, '://$1');
