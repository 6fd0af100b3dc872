// Installs what is missing, then runs the TypeScript program that is named first.
import {run} from './install.mjs';

await run(process.argv.splice(2, 1)[0] ?? '');
