import type {Ffmpeg} from '../ffmpeg';

export interface Publisher {
  kill(): Promise<void>;
}

/** Sends a video file to an RTSP address in real time, over and over, as a camera would. */
export async function publishFile(
  ffmpeg: Ffmpeg,
  file: string,
  address: string,
  onFailure: (error: Error) => void = () => {},
): Promise<Publisher> {
  const input = ['-i', `file:${file}`, '-map', '0:V:0'];
  const description = await ffmpeg
    .run([...input, ...'-c copy -frames 1 -f framecrc pipe:1'.split(' ')])
    .catch(() => {
      throw new Error(`ffmpeg finds no video in ${file}.`);
    });
  const codec = description.includes('#codec_id 0: h264')
    ? 'copy'
    : 'libx264 -preset veryfast -pix_fmt yuv420p -g 50 -vf crop=trunc(iw/2)*2:trunc(ih/2)*2';
  const {done, kill} = ffmpeg.start([
    ...['-re', '-stream_loop', '-1', ...input],
    ...`-c:v ${codec} -map 0:a:0? -c:a aac -f rtsp -rtsp_transport tcp`.split(
      ' ',
    ),
    address,
  ]);
  const ended = done.catch(onFailure);
  return {
    kill() {
      kill();
      return ended;
    },
  };
}
