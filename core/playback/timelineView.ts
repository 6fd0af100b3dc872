import type {Span} from '../model';
import {Observable} from '../observable';
import {allUntil, distanceTo} from './range';
import {fitInside, lengthOf} from './spans';
import {centreView, followView, zoomView} from './timeline';

/** The stretch of time that the timeline shows. It starts as the period, and may leave it. */
export class TimelineView extends Observable<Span> {
  private beforeFocus?: Span;

  constructor(
    readonly period: Span,
    private readonly now: () => number,
  ) {
    super(period);
  }

  /** Zooming out ends at the period, together with what is in view beyond it. */
  get widest(): Span {
    const view = this.get();
    return {
      start: Math.min(view.start, this.period.start),
      end: Math.max(view.end, this.period.end),
    };
  }

  /** Magnifies by `factor`, keeping `anchor` where it is on screen. */
  zoom(factor: number, anchor: number): void {
    this.set(zoomView(this.get(), factor, anchor, this.widest));
  }

  zoomCentred(factor: number, time: number): void {
    const {widest} = this;
    const zoomed = zoomView(this.get(), factor, time, widest);
    this.set(centreView(zoomed, time, widest));
  }

  /** Keeps the playhead in view. The view leaves the period only when the playhead does. */
  follow(time: number): void {
    const view = this.get();
    const bounds = distanceTo(this.period, time)
      ? this.untilNow(lengthOf(view))
      : this.widest;
    this.set(followView(view, time, bounds));
  }

  /** Moves by a share of its own length, earlier if that is negative. */
  pan(share: number): void {
    const view = this.get();
    const length = lengthOf(view);
    this.set(
      fitInside(view.start + share * length, length, this.untilNow(length)),
    );
  }

  /** Shows `span` across the middle half, until `unfocus`. */
  focus(span: Span): void {
    this.beforeFocus ??= this.get();
    const middle = (span.start + span.end) / 2;
    this.set(zoomView(span, 1 / 2, middle, allUntil(Infinity)));
  }

  unfocus(time: number): void {
    this.set(this.beforeFocus ?? this.get());
    this.beforeFocus = undefined;
    this.follow(time);
  }

  /** The end moves in steps, so that a view of the present is not drawn again at each tick. */
  private untilNow(viewMs: number): Span {
    const step = viewMs / 10;
    return allUntil(Math.ceil(this.now() / step) * step);
  }
}
