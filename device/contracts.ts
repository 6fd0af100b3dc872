import type {Ref} from 'react';
import type {ViewProps} from 'react-native';
import type {Cancel, Clock} from '../core/clock';
import type {SsoConfig, SsoGrant} from '../core/model';
import type {PlayerEvents, PlayerHandle, PlayerSource} from '../core/player';

/** What a phone file and its `.web` twin both give. Neither holds a rule. */

export interface VideoPlayerProps {
  ref: Ref<PlayerHandle>;
  source: PlayerSource;
  events: PlayerEvents;
  paused: boolean;
  rate: number;
}

export interface ClipPlayerProps {
  uri: string;
  label: string;
  paused: boolean;
  onFail(): void;
}

/** The keychain's one item. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface About {
  version(): string;
  /** Names the model and its system. */
  device(): string;
  shareText(subject: string, text: string): Promise<void>;
}

/** Resolves to null if the user gives up, and rejects with the provider's reason if it has one. */
export type Authorize = (config: SsoConfig) => Promise<SsoGrant | null>;

/** `inactive`: still on screen, but under the notification shade or a call. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  watchPhase(listener: (phase: AppPhase) => void): Cancel;
  watchConnection(listener: (online: boolean) => void): Cancel;
  watchCellular(listener: (cellular: boolean) => void): Cancel;
  /** Takes over the hardware Back button. */
  catchBack(listener: () => void): Cancel;
}

export interface Background {
  /** A clock whose timers fire in the background too. */
  clock: Clock;
  stayAwake(): Cancel;
}

export interface Haptics {
  tick(): void;
}

/** Props that call `run` when a screen reader or a keyboard activates a view. */
export type OnActivation = (run: () => void) => ViewProps;

export interface MomentPickerProps {
  mode: 'date' | 'time';
  /** `2027-01-06` or `22:00`. */
  value: string;
  label: string;
  color: string;
  pressedColor: string;
  onChange(value: string): void;
}

export interface StepSliderProps {
  value: number;
  min: number;
  max: number;
  label: string;
  color: string;
  trackColor?: string;
  disabled: boolean;
  onChange(value: number): void;
}
