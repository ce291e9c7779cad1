import { assertEncryptedTransport, parseConfig } from './config';
import { runCommand } from './runCommand';
import { runServer } from './server';

runCommand(async () => {
  const config = parseConfig(process.env);
  assertEncryptedTransport(config);
  await runServer({ config });
});
