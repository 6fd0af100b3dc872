import {edgeAt, gapsOf, tapTarget} from './timeline';
import {TimelineView} from './timelineView';

const at = time => Date.parse(`2027-01-06T${time}Z`);
const span = (start, end) => ({start: at(start), end: at(end)});
const PERIOD = span('08:00', '09:00');
const newView = () => new TimelineView(PERIOD, () => at('12:00'));

test('the view leaves the period only with the playhead, and zooms out to both', () => {
  const view = newView();
  view.follow(at('08:59:59'));
  expect(view.get()).toBe(PERIOD);
  view.follow(at('10:00'));
  expect(view.get()).toEqual(span('09:30', '10:30'));
  view.zoomCentred(1 / 4, at('10:00'));
  expect(view.get()).toEqual(span('08:00', '10:30'));
});

test('the view slides back without end, and forward until now', () => {
  const view = newView();
  view.pan(-3);
  expect(view.get()).toEqual(span('05:00', '06:00'));
  view.pan(30);
  expect(view.get()).toEqual(span('11:00', '12:00'));
});

test('a clip takes the middle of the view, and the zoom returns afterwards', () => {
  const view = newView();
  view.zoomCentred(4, at('08:30'));
  const zoomed = view.get();
  view.focus(span('08:29', '08:31'));
  view.focus(span('08:25', '08:35'));
  expect(view.get()).toEqual(span('08:20', '08:40'));
  view.unfocus(at('08:30'));
  expect(view.get()).toEqual(zoomed);
});

describe('at one dp a minute', () => {
  const [view, width] = [span('00:00', '06:00'), 360];
  const short = [
    span('02:00', '02:00:20'),
    span('02:30', '02:30:20'),
    span('04:00', '05:00'),
  ];

  test.each([
    ['02:03', '02:00'],
    ['01:38', '02:00'],
    ['02:20', '02:30'],
    ['02:53', '02:53'],
    ['02:00:10', '02:00:10'],
    ['05:03', '05:03'],
  ])('a tap at %s leads to %s', (tapped, reached) => {
    expect(tapTarget(at(tapped), [short], view, width)).toBe(at(reached));
  });

  test("a tap on another camera's footage stays where it is", () => {
    expect(tapTarget(at('02:03'), [short, [view]], view, width)).toBe(
      at('02:03'),
    );
  });

  test("a finger takes the clip's nearer edge, within 22 dp", () => {
    const edges = [97, 98, 124, 126, 152, 153].map(x =>
      edgeAt(x, span('02:00', '02:10'), view, width),
    );
    expect(edges).toEqual([
      undefined,
      'start',
      'start',
      'end',
      'end',
      undefined,
    ]);
  });
});

test('only the listed part of a lane has gaps', () => {
  const bars = [
    {left: 0, width: 10},
    {left: 120, width: 30},
  ];
  expect(gapsOf(bars, {left: 100, width: 100})).toEqual([
    {left: 100, width: 20},
    {left: 150, width: 50},
  ]);
});
