import type { UnknownAction } from '@reduxjs/toolkit';
import type { ListenerApi } from './types';

/** Resolves after `delayMs`, or at the first action that `endsDelay` accepts. Unlike RTK's `delay`, it clears its timer. */
export async function waitForDelay(
  { condition }: ListenerApi,
  delayMs: number,
  endsDelay: (action: UnknownAction) => boolean = () => false,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, delayMs)));
  await Promise.race([timeout, condition(endsDelay)]).finally(() => clearTimeout(timer));
}
