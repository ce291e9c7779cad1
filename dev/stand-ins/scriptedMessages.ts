import type { PushKind, PushMessage, PushTarget } from '@/services/device/pushMessage';

const SCRIPTED_TEXT: Record<PushKind, Omit<PushMessage, 'target'>> = {
  statement: { title: 'Your statement is ready', body: 'Open it to see your charges and payments.' },
  notice: { title: 'New notice', body: 'Your estate office has posted a notice.' },
  issue: { title: 'Work has started on your issue', body: 'Open it to follow the progress.' },
  reminder: { title: 'Levy due in 3 days', body: 'Open Finances to see what is due.' },
  sos: { title: 'Security has seen your SOS', body: 'They have acknowledged your alert.' },
};

export function createScriptedMessage(target: PushTarget): PushMessage {
  return { ...SCRIPTED_TEXT[target.kind], target };
}
