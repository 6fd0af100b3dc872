import type {Cancel} from './clock';

export interface Readable<T> {
  get(): T;
  subscribe(listener: () => void): Cancel;
}

/** A value outside React. Listeners hear of a change in the same tick. */
export class Observable<T> implements Readable<T> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: T) {}

  get = (): T => this.value;

  subscribe = (listener: () => void): Cancel => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: T): void {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener());
    }
  }

  /** Merges into an object value, and stays quiet if no field changes. */
  update(fields: Partial<T>): void {
    const keys = Object.keys(fields) as (keyof T)[];
    if (keys.some(key => fields[key] !== this.value[key])) {
      this.set({...this.value, ...fields});
    }
  }
}
