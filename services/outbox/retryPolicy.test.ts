import type { ApiFailure } from '../api/apiFailure';
import type { OutboxComment } from './outboxItem';
import { decideRetry, findNextItem, MAX_ATTEMPTS } from './retryPolicy';

const FIRST_FAILURE = { attempts: 0, wasInterrupted: false, jitter: 1 };
const SERVER_ERROR: ApiFailure = { code: 'internal_error', status: 500 };

function createComment(clientId: string, fields: Partial<OutboxComment> = {}): OutboxComment {
  const issue = { issueId: 'issue', issueClientId: 'report', issueTitle: 'Leak', propertyId: 'property' };
  return { kind: 'comment', clientId, text: 'Any news?', createdAt: 0, attempts: 0, ...issue, ...fields };
}

describe('decideRetry', () => {
  it.each<[ApiFailure, object]>([
    [SERVER_ERROR, { kind: 'backOff', delayMs: 2000 }],
    [{ code: 'network_failure' }, { kind: 'backOff', delayMs: 2000 }],
    [
      { code: 'unexpected_failure', status: 408 },
      { kind: 'backOff', delayMs: 2000 },
    ],
    [
      { code: 'invalid_token', status: 401 },
      { kind: 'postpone', delayMs: 5000 },
    ],
    [
      { code: 'rate_limited', status: 429, retryAfterSeconds: 42 },
      { kind: 'postpone', delayMs: 42_000 },
    ],
    [
      { code: 'rate_limited', status: 429 },
      { kind: 'postpone', delayMs: 30_000 },
    ],
    [
      { code: 'validation_failed', status: 400 },
      { kind: 'reject', reason: 'validation_failed' },
    ],
  ])('answers %j with %j', (failure, expectedDecision) => {
    expect(decideRetry({ ...FIRST_FAILURE, failure })).toEqual(expectedDecision);
  });

  it('uses no attempt for a request that going offline interrupted', () => {
    const decision = decideRetry({
      failure: { code: 'network_failure' },
      attempts: 4,
      wasInterrupted: true,
      jitter: 1,
    });

    expect(decision).toEqual({ kind: 'postpone', delayMs: 0 });
  });

  it('backs off longer after each attempt and stops at the fifth', () => {
    const decisions = [0, 1, 2, 3, 4].map((attempts) =>
      decideRetry({ ...FIRST_FAILURE, failure: SERVER_ERROR, attempts }),
    );

    expect(decisions).toMatchObject([
      { delayMs: 2000 },
      { delayMs: 8000 },
      { delayMs: 32_000 },
      { delayMs: 128_000 },
      { kind: 'exhaust' },
    ]);
  });

  it('halves the delay at the lowest jitter', () => {
    expect(decideRetry({ ...FIRST_FAILURE, failure: SERVER_ERROR, jitter: 0 })).toMatchObject({ delayMs: 1000 });
  });
});

describe('findNextItem', () => {
  it('holds a comment whose report has not been sent', () => {
    expect(findNextItem([createComment('first', { issueId: undefined })])).toBeUndefined();
  });

  it("holds only the same issue's comments behind an exhausted comment", () => {
    const items = [
      createComment('exhausted', { attempts: MAX_ATTEMPTS }),
      createComment('sameIssue'),
      createComment('otherIssue', { issueId: 'other' }),
    ];

    expect(findNextItem(items)?.clientId).toBe('otherIssue');
  });

  it('passes a rejected comment', () => {
    const items = [createComment('rejected', { rejection: 'validation_failed' }), createComment('next')];

    expect(findNextItem(items)?.clientId).toBe('next');
  });
});
