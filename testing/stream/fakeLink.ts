import type {Clock} from '../../core/clock';

const TICK_MS = 20;

/** A link whose rate is shared evenly among the transfers that are under way. */
export class FakeLink {
  bitsPerSecond = Infinity;
  roundTripMs = 40;
  private readonly transfers = new Set<{left: number; done(): void}>();
  private ticking = false;

  constructor(private readonly clock: Clock) {}

  /** Calls `done` once that many bytes have arrived, unless it is cancelled. */
  carry(bytes: number, done: () => void): () => void {
    const transfer = {left: bytes, done};
    const cancel = this.clock.after(this.roundTripMs, () => {
      this.transfers.add(transfer);
      if (!this.ticking) {
        this.tick();
      }
    });
    return () => {
      cancel();
      this.transfers.delete(transfer);
    };
  }

  private tick(): void {
    const share = (this.bitsPerSecond * TICK_MS) / 8000 / this.transfers.size;
    for (const transfer of [...this.transfers]) {
      if ((transfer.left -= share) <= 0) {
        this.transfers.delete(transfer);
        transfer.done();
      }
    }
    this.ticking = this.transfers.size > 0;
    if (this.ticking) {
      this.clock.after(TICK_MS, () => this.tick());
    }
  }
}
