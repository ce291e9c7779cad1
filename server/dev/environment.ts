import { existsSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

/** Fills unset variables from .env, then from .env.example. */
export function loadEnvironmentFiles(): void {
  for (const fileName of ['.env', '.env.example']) {
    const filePath = path.join(REPOSITORY_ROOT, fileName);
    if (existsSync(filePath)) process.loadEnvFile(filePath);
  }
}
