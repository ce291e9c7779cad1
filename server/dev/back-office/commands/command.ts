import type { Pool } from 'pg';

export interface Command {
  name: string;
  /** The names of the positional arguments, all required. */
  parameterNames: string[];
  /** Returns the line to print. */
  run: (backOffice: Pool, ...commandArguments: string[]) => Promise<string>;
}
