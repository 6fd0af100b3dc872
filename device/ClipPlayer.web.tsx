import {type FC, useEffect, useRef} from 'react';
import type {ClipPlayerProps} from './contracts';

const FILL = {position: 'absolute', width: '100%', height: '100%'} as const;

export const ClipPlayer: FC<ClipPlayerProps> = ({
  uri,
  label,
  paused,
  onFail,
}) => {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (paused) {
      video.current?.pause();
    }
  }, [paused]);
  return (
    <video
      ref={video}
      style={FILL}
      src={uri}
      aria-label={label}
      controls
      autoPlay
      playsInline
      onError={onFail}
    />
  );
};
