import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Camera, Listing, Preset, Site, User} from '../core/model';
import {type Problem, toProblem} from '../core/problem';
import {
  fetchCameras,
  fetchPresets,
  fetchSites,
  fetchUser,
} from '../vms/catalog';
import type {Session} from '../vms/session';

/** Makes a call to the server into an endpoint's `queryFn`. */
export const ask =
  <Arg, Data>(fetch: (session: Session, arg: Arg) => Promise<Data>) =>
  (arg: Arg, {extra}: {extra: unknown}) =>
    fetch((extra as {session: Session}).session, arg).then(
      // The data is frozen here, so that the store need not walk thousands of entries to do it.
      data => ({data: Object.freeze(data) as Data}),
      error => ({error: toProblem(error)}),
    );

/** What the server says, cached in memory until sign-out. */
export const serverData = createApi({
  reducerPath: 'serverData',
  baseQuery: fakeBaseQuery<Problem>(),
  endpoints: build => ({
    user: build.query<User, void>({
      queryFn: ask(fetchUser),
      keepUnusedDataFor: Infinity,
    }),
    sites: build.query<Listing<Site>, void>({
      queryFn: ask(fetchSites),
      keepUnusedDataFor: Infinity,
    }),
    cameras: build.query<Listing<Camera>, string>({queryFn: ask(fetchCameras)}),
    presets: build.query<Listing<Preset>, string>({queryFn: ask(fetchPresets)}),
  }),
});

/** The problem in a query's `error`. Every query's is one. */
export const problemOf = (error: unknown): Problem | undefined =>
  error as Problem | undefined;
