import { onTestFinished, vi } from 'vitest';
import type { ChangeEvent } from '../../src/live-updates/schemas';

const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

/** Opens `GET /events` for the rest of the test, and resolves once the server has sent `ready`. */
export async function openEventStream(serverUrl: string, accessToken: string) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const headers = { Authorization: `Bearer ${accessToken}` };
  const response = await fetch(`${serverUrl}/events`, { headers, signal: controller.signal });

  let text = '';
  async function readBody() {
    for await (const chunk of response.body ?? []) text += Buffer.from(chunk).toString();
  }
  /** Resolves to how the stream closed. */
  const closure = readBody().then(
    () => 'ended',
    () => 'aborted',
  );

  function waitForText(expectedText: string) {
    return vi.waitUntil(() => text.includes(expectedText), WAIT_OPTIONS);
  }

  function getEvents(): ChangeEvent[] {
    return [...text.matchAll(/^event: change\ndata: (.*)\n\n/gm)].map((match) => JSON.parse(match[1] as string));
  }

  /** Resolves to the topics of every event so far, once one of them is `topic`. */
  async function waitForTopic(topic: string) {
    await waitForText(`"${topic}"`);
    return getEvents().flatMap(({ topics }) => topics);
  }

  await waitForText('event: ready');
  return { response, closure, getEvents, waitForText, waitForTopic };
}
