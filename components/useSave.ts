import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {type SavedMedia, savedWith, statusOf} from '../core/media/savedMedia';
import type {Camera, Span} from '../core/model';
import type {Shot} from '../core/player';
import type {ToastAction} from '../core/toast';
import {useServices} from '../helpers/services';
import {useText} from '../helpers/text';
import {newMedia} from '../store/mediaThunks';
import type {State} from '../store/rootReducer';
import {selectOwnMedia} from '../store/selectors';
import type {StillSource} from '../vms/saveStill';
import {messages} from './saving/messages';
import {useShare} from './saving/useShare';
import {useShortfallText} from './saving/useShortfallText';

interface PictureOnScreen {
  at: number;
  capture(): Promise<Shot | null>;
  dateInDoubt?: boolean;
  /** It is neither frozen nor delayed, so the server's current snapshot may be offered instead. */
  live?: boolean;
}

interface Save {
  still(camera: Camera, picture: PictureOnScreen): void;
  clips(cameras: Camera[], range: Span): void;
  retry(item: SavedMedia): void;
}

/** Another picture would not get past these. */
const NO_PICTURE_HELPS = ['noFolderAccess', 'noSpace', 'unreachable'];

/** Saves evidence, and tells the outcome on whichever screen is then in front. */
export function useSave(): Save {
  const {saver, toast} = useServices();
  const {getState} = useStore<State>();
  const say = useText(messages);
  const shortfallText = useShortfallText();
  const share = useShare();

  return useMemo(() => {
    /** The items as they now stand. They may have been deleted, or their user have signed out. */
    const latest = (items: (SavedMedia | undefined)[]): SavedMedia[] =>
      selectOwnMedia(getState()).filter(({id}) =>
        items.some(item => item?.id === id),
      );

    const again = (
      label: 'retry' | 'saveCurrent',
      items: SavedMedia[],
      source?: StillSource,
    ): ToastAction => ({
      label: say(label),
      onPress: () => save(latest(items), source),
    });

    async function save(
      items: SavedMedia[],
      source?: StillSource,
      live = false,
    ): Promise<void> {
      if (!items[0]) {
        return;
      }
      const saving = {text: say('saving')};
      toast.set(saving);
      const ended = latest(
        await Promise.all(items.map(item => saver.save(item, source))),
      );
      const lacking = ended.filter(item => statusOf(item).kind !== 'done');
      const files = savedWith(items[0], selectOwnMedia(getState()));
      const sharing = files.length
        ? [{label: say('share'), onPress: () => share(files)}]
        : [];
      const [first] = lacking;
      if (first) {
        const remedy =
          live && !NO_PICTURE_HELPS.includes(first.problem?.kind ?? '')
            ? again('saveCurrent', lacking, {kind: 'current'})
            : again('retry', lacking, source);
        toast.set({
          text: say(files.length ? 'partlySaved' : 'notSaved', {
            type: first.type,
            cameras: lacking.map(item => item.cameraName).join(', '),
          }),
          detail: shortfallText(statusOf(first)),
          actions: [remedy, ...sharing],
        });
      } else if (ended.length) {
        const count = files.length;
        toast.set({
          text: say('saved'),
          detail: count > 1 ? say('files', {count}) : undefined,
          actions: sharing,
        });
      } else if (toast.get() === saving) {
        toast.set(null);
      }
    }

    return {
      still: (camera, {at, capture, dateInDoubt, live}) =>
        save(
          newMedia(getState(), [camera], {
            type: 'image',
            capturedAt: Math.round(at),
            dateInDoubt,
          }),
          // The frame is taken now, because the picture moves on while the server is asked.
          {kind: 'onScreen', frame: capture().catch(() => null)},
          live,
        ),
      clips: (cameras, {start, end}) =>
        save(
          newMedia(getState(), cameras, {
            type: 'video',
            capturedAt: Math.round(start),
            endsAt: Math.round(end),
          }),
        ),
      retry: item => save([item]),
    };
  }, [getState, saver, say, share, shortfallText, toast]);
}
