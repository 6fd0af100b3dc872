#!/usr/bin/env node
import {run} from './install.mjs';

await run(
  process.argv[2] === 'check' ? 'scripts/check/main.ts' : 'scripts/demo.ts',
);
