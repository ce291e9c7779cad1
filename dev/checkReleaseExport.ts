// Fails if the output of `npm run export:release` holds anything from dev/ or the tests. Prints each platform's size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { TEST_PASSWORD, TEST_RESIDENTS } from './seed/testLogins';

const EXPORT_DIRECTORY = path.join(__dirname, '../build/release');
const TOOLING_SOURCE_PATTERN = /^\/(dev|tests|e2e|server)\/|^(?!\/node_modules\/).*\.test\.tsx?$/;
const TEST_LOGIN_TEXTS = [TEST_PASSWORD, ...Object.values(TEST_RESIDENTS).map(({ email }) => email)];

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string; assets: { path: string }[] }>;
}

function readExportedFile(relativePath: string): string {
  return readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'latin1');
}

const { fileMetadata } = JSON.parse(readExportedFile('metadata.json')) as ExportMetadata;

for (const platform of ['android', 'ios'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = JSON.parse(readExportedFile(`${bundle}.map`)) as { sources: string[] };
  if (!sources.includes('/app/App.tsx')) throw new Error(`The ${platform} source map does not list /app/App.tsx`);

  const bytecode = readExportedFile(bundle);
  const findings = [
    ...sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    ...TEST_LOGIN_TEXTS.filter((text) => bytecode.includes(text)),
  ];
  if (findings.length > 0) throw new Error(`The ${platform} bundle contains dev tooling: ${findings.join(', ')}`);

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets, nothing from dev/`);
}
