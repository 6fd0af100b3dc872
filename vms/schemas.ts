import {array, boolean, number, object, string} from 'yup';

/** An id becomes one segment of a path, where dots alone would climb out. */
const id = string().required().notOneOf(['.', '..']);
/** A token becomes a header, so it must be printable ASCII. */
const token = string()
  .required()
  .matches(/^[!-~]+$/);
const count = number().min(0).required();
const right = boolean().default(false);

export const errorSchema = object({code: string(), message: string()})
  .default(undefined)
  .required();

export const tokensSchema = object({
  accessToken: token,
  refreshToken: string().required(),
  accessExpiresAt: string().required(),
  userId: id,
});

export const ssoConfigSchema = object({
  issuer: string().required(),
  clientId: string().required(),
  scopes: array(string().required()).required(),
});

export const userSchema = object({
  id,
  displayName: string().required(),
  role: string().default(''),
  canPtz: right,
  canPlayback: right,
  canDownload: right,
});

export const siteSchema = object({
  id,
  name: string().required(),
  cameraCount: count,
  onlineCount: count,
  timeZone: string().transform(value => value || undefined),
});

export const cameraSchema = object({
  id,
  siteId: id,
  name: string().required(),
  online: boolean().required(),
  ptz: right,
  liveUrl: string()
    .transform(value => value ?? undefined)
    .default(''),
  subUrl: string().transform(value => value || undefined),
  order: number().required(),
});

export const presetSchema = object({
  id,
  name: string().required(),
  index: number().integer().required(),
});

export const credentialsSchema = object({
  serverUrl: string().required(),
  userId: id,
  authMethod: string()
    .oneOf(['password', 'sso'] as const)
    .required(),
  accessToken: token,
  refreshToken: string().required(),
  /** By the phone's clock, as is `renewAt`. */
  accessExpiresAt: number().required(),
  renewAt: number().required(),
});
