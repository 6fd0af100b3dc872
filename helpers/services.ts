import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Readable} from '../core/observable';
import type {Services} from '../store/services';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services =>
  useContext(ServicesContext) as Services;

/** Renders again when a value outside React changes. */
export const useValue = <T>(value: Readable<T>): T =>
  useSyncExternalStore(value.subscribe, value.get);

export const useOnline = (): boolean => useValue(useServices().online);
