import {parseArgs} from 'node:util';
import {BUNDLED_FOOTAGE} from './library';
import {makeFootage} from './make';

const {values, positionals} = parseArgs({
  options: {out: {type: 'string'}, ffmpeg: {type: 'string'}},
  allowPositionals: true,
});

makeFootage({
  outDir: values.out ?? BUNDLED_FOOTAGE,
  quality: values.out ? 'benchmark' : 'bundled',
  sources: positionals.length ? positionals : undefined,
  ffmpeg: values.ffmpeg,
}).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
