import {useState} from 'react';
import type {TopBarProps} from '../../../components/TopBar';
import {useSave} from '../../../components/useSave';
import {SECOND} from '../../../core/clock';
import type {Span} from '../../../core/model';
import {
  clipAround,
  dragEdge,
  footageIn,
  markEdge,
  suggestedClip,
} from '../../../core/playback/clip';
import type {PlaybackSync} from '../../../core/playback/playbackSync';
import type {Edge} from '../../../core/playback/range';
import {lengthOf} from '../../../core/playback/spans';
import type {TimelineView} from '../../../core/playback/timelineView';
import {lengthText} from '../../../helpers/format';
import {useServices} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import type {Lane} from '../useLanes';
import {messages} from './messages';

/** A range that is being marked. */
export interface ClipEditor {
  range: Span;
  heading: TopBarProps;
  selected: Lane;
  /** The cameras in view that have footage in the range, and those that have none. */
  recorded: Lane[];
  empty: Lane[];
  drag(edge: Edge, time: number): void;
  /** Puts an edge at the playhead. */
  mark(edge: Edge): void;
  setLength(ms: number): void;
  save(lanes: Lane[]): void;
  close(): void;
}

interface Options {
  playback: PlaybackSync;
  view: TimelineView;
  lanes: Lane[];
  selected: Lane;
}

/** The clip that is being marked, if one is, and the way to begin one. The range outlasts a save. */
export function useClipEditor({
  playback,
  view,
  lanes,
  selected,
}: Options): [ClipEditor | undefined, () => void] {
  const say = useText(messages);
  const {clips} = useSave();
  const {serverNow} = useServices().session;
  const [marked, setMarked] = useState<{range: Span; editing: boolean}>();

  const edit = (range: Span): void => setMarked({range, editing: true});
  const editAndFocus = (range: Span): void => {
    edit(range);
    view.focus(range);
  };

  const begin = (): void => {
    playback.pause();
    editAndFocus(
      suggestedClip(playback.time.get(), {
        marked: marked?.range,
        period: view.period,
        now: serverNow(),
      }),
    );
  };

  if (!marked?.editing) {
    return [undefined, begin];
  }

  const {range} = marked;
  const footageOf = ({list}: Lane): number =>
    footageIn(range, list.recordings, list.covered);
  const footageMs = footageOf(selected);
  const hasGap = lengthOf(range) - footageMs >= SECOND;
  const recorded = lanes.filter(lane => footageOf(lane) > 0);

  const close = (): void => {
    setMarked({range, editing: false});
    view.unfocus(playback.time.get());
  };

  const editor: ClipEditor = {
    range,
    heading: {
      title: say('title', {camera: selected.camera.name}),
      subtitle: say(hasGap && footageMs ? 'lengthWithGap' : 'length', {
        length: lengthText(footageMs),
      }),
    },
    selected,
    recorded,
    empty: lanes.filter(lane => !recorded.includes(lane)),
    drag: (edge, time) => edit(dragEdge(range, edge, time)),
    mark: edge =>
      editAndFocus(markEdge(range, edge, playback.time.get(), serverNow())),
    setLength: ms =>
      editAndFocus(clipAround(playback.time.get(), ms, serverNow())),
    save(chosen) {
      close();
      clips(
        chosen.map(({camera}) => camera),
        range,
      );
    },
    close,
  };
  return [editor, begin];
}
