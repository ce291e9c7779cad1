import type { Logger } from 'pino';
import type { Config } from '../config';
import { ApnsSender } from './apnsSender';
import { FcmSender } from './fcmSender';
import type { PushSender } from './pushSender';
import { readApnsSettings, readFcmSettings } from './pushSettings';

/** Sends through the platforms that have keys, and contacts nobody for the others. */
export function createPushSender(config: Config, logger: Logger): PushSender {
  const apnsSettings = readApnsSettings(config);
  const fcmSettings = readFcmSettings(config);
  const senders = {
    ios: apnsSettings && new ApnsSender(apnsSettings),
    android: fcmSettings && new FcmSender(fcmSettings),
  };

  const platforms = Object.entries(senders).flatMap(([platform, sender]) => (sender ? [] : [platform]));
  if (platforms.length > 0) logger.info({ platforms }, 'push is disabled: no keys are configured');

  return {
    send: async (device, message) => senders[device.platform]?.send(device, message) ?? { outcome: 'skipped' },
    close: () => Object.values(senders).forEach((sender) => sender?.close()),
  };
}
