import {parseArgs} from 'node:util';
import type {SignInLocation} from '../../core/model';
import {type AddressFault, readServerAddress} from '../../core/url';

export const HELP = `check ADDRESS --user NAME

Tries a camera server with the app's own code, and says what works. The password
comes from VMS_PASSWORD, or else from a prompt.

  --ptz CAMERA         Also pan this camera for 300 ms at speed 1. Give its name or id.
  --location LAT,LON   Sign in from here, for a server that demands a location.
  --help               Show this.`;

const ADDRESS_FAULTS: Record<AddressFault, string> = {
  empty: 'Give the server’s address: check ADDRESS --user NAME',
  malformed: 'That is not a server’s address.',
  insecure:
    'The app needs https, except on this computer’s own loopback address.',
  credentials: 'Leave the name and the password out of the address.',
};

export interface CheckOptions {
  serverUrl: string;
  username: string;
  location: SignInLocation;
  ptzCamera?: string;
}

function readLocation(text?: string): SignInLocation {
  if (text === undefined) {
    return {lat: null, lon: null, accuracyM: null, permission: 'denied'};
  }
  const [lat = NaN, lon = NaN, ...rest] = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
  if (rest.length || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new Error('--location takes degrees, such as --location=51.5,-0.12');
  }
  return {lat, lon, accuracyM: null, permission: 'granted'};
}

export function readCheckOptions(args: string[]): CheckOptions | 'help' {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      help: {type: 'boolean', short: 'h'},
      user: {type: 'string', default: ''},
      ptz: {type: 'string'},
      location: {type: 'string'},
    },
  });
  if (values.help) {
    return 'help';
  }
  if (positionals.length > 1) {
    throw new Error('Give one address, and put a name with spaces in quotes.');
  }
  const address = readServerAddress(positionals[0] ?? '');
  if ('fault' in address) {
    throw new Error(ADDRESS_FAULTS[address.fault]);
  }
  if (!values.user.trim()) {
    throw new Error('Name an account with --user NAME.');
  }
  return {
    serverUrl: address.url,
    username: values.user.trim(),
    location: readLocation(values.location),
    ptzCamera: values.ptz?.trim(),
  };
}
