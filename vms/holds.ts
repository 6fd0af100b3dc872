import type {Cancel} from '../core/clock';

/** Keeps calls waiting for as long as anyone holds them back. */
export class Holds {
  /** It resolves when the present holds have ended, and is absent while there are none. */
  released?: Promise<void>;

  add(): Cancel {
    let release: Cancel = () => {};
    const held = new Promise<void>(resolve => (release = resolve));
    const all: Promise<void> = Promise.all([this.released, held]).then(() => {
      if (this.released === all) {
        this.released = undefined;
      }
    });
    this.released = all;
    return release;
  }
}
