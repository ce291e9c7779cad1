import { StartupError } from './config';

/** Runs a command's entry function. A StartupError prints as its message alone, with no stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}
