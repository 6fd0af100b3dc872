import Hls, {type ErrorData, type HlsConfig} from 'hls.js';
import {type FC, useEffect, useImperativeHandle, useRef} from 'react';
import {
  CATCH_UP_RATE,
  type PlayerFault,
  type PlayerSource,
  PROGRESS_INTERVAL_MS,
  TOKEN_ORIGIN_HEADER,
} from '../core/player';
import {originOf} from '../core/url';
import type {VideoPlayerProps} from './contracts';

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

const faultOf = ({details}: ErrorData): PlayerFault =>
  /codec/i.test(details) ? 'format' : 'other';

/** The same settings as the phone's player is given, and no others. */
const configOf = (source: PlayerSource): Partial<HlsConfig> => ({
  startPosition: source.startAt ?? -1,
  maxBufferLength: source.bufferMs / 1000,
  maxMaxBufferLength: source.bufferMs / 1000,
  // The phone's players keep nothing behind the playhead; this is the least that is safe.
  backBufferLength: 10,
  ...(source.liveOffsetMs && {
    liveSyncDuration: source.liveOffsetMs / 1000,
    maxLiveSyncPlaybackRate: CATCH_UP_RATE,
  }),
  xhrSetup: (xhr, url) => {
    xhr.open('GET', url);
    const {[TOKEN_ORIGIN_HEADER]: tokenOrigin, ...headers} = source.headers;
    // This does what the interceptor does on Android.
    if (!url.startsWith(`${tokenOrigin}/`) && originOf(url) !== tokenOrigin) {
      delete headers.Authorization;
    }
    for (const [name, value] of Object.entries(headers)) {
      xhr.setRequestHeader(name, value);
    }
  },
});

function bufferedTo({buffered, currentTime}: HTMLVideoElement): number {
  for (let index = 0; index < buffered.length; index++) {
    if (
      buffered.start(index) <= currentTime &&
      currentTime <= buffered.end(index)
    ) {
      return buffered.end(index);
    }
  }
  return currentTime;
}

async function capture(video: HTMLVideoElement): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.92});
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const VideoPlayer: FC<VideoPlayerProps> = ({
  ref,
  source,
  events,
  paused,
  rate,
}) => {
  const element = useRef<HTMLVideoElement>(null);
  const player = useRef<Hls>(null);

  useImperativeHandle(
    ref,
    () => ({
      seek: seconds => {
        if (element.current) {
          element.current.currentTime = seconds;
        }
      },
      release: () => player.current?.stopLoad(),
      capture: async () => element.current && capture(element.current),
    }),
    [],
  );

  useEffect(() => {
    const video = element.current as HTMLVideoElement;
    const hls = (player.current = new Hls(configOf(source)));
    const report = (): void => {
      if (!video.seeking && video.readyState >= video.HAVE_CURRENT_DATA) {
        events.onProgress({
          position: video.currentTime,
          bufferedTo: bufferedTo(video),
          pictureTime: hls.playingDate?.getTime(),
        });
      }
    };
    const timer = setInterval(report, PROGRESS_INTERVAL_MS);
    video.onloadedmetadata = () =>
      events.onLoad?.({
        canPlayFast: true,
        size: {width: video.videoWidth, height: video.videoHeight},
      });
    video.onloadeddata = () => {
      events.onReady?.();
      report();
    };
    video.onseeked = video.onpause = video.onplaying = report;
    video.onended = () => events.onEnd?.();
    video.onerror = () => events.onFault('other');
    hls.on(Hls.Events.ERROR, (_, error) => {
      if (error.type !== Hls.ErrorTypes.MEDIA_ERROR || error.fatal) {
        events.onFault(faultOf(error));
      }
    });
    hls.loadSource(source.uri);
    hls.attachMedia(video);
    return () => {
      clearInterval(timer);
      hls.destroy();
    };
  }, [source, events]);

  useEffect(() => {
    const video = element.current as HTMLVideoElement;
    video.defaultPlaybackRate = video.playbackRate = rate;
    video.autoplay = !paused;
    if (paused) {
      video.pause();
    } else if (!video.ended) {
      // It rejects only when a pause or an unmount overtakes it.
      video.play().catch(() => {});
    }
  }, [paused, rate]);

  return <video ref={element} style={FILL} muted playsInline aria-hidden />;
};
