#!/usr/bin/env node
import {run} from './install.mjs';

await run('scripts/demo.ts');
