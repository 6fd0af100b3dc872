import {hideSecrets} from './addresses';

/** Runs a command's `main`. A failure is one line and a non-zero exit. */
export function command(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(hideSecrets(error.message));
    process.exit(1);
  });
}
