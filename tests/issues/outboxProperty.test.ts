import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { createAppStore } from '@/app/createAppStore';
import { EMPTY_REPORT_VALUES } from '@/services/outbox/reportRules';
import { isExhausted } from '@/services/outbox/retryPolicy';
import { addDraftPhotos } from '@/store/outbox/draftPhotoThunks';
import { commentDraftChanged, reportDraftChanged, selectReportDraft } from '@/store/outbox/draftsSlice';
import { commitChange } from '@/store/outbox/outboxPersistence';
import {
  itemRetried,
  selectIsOutboxRestored,
  selectOutboxItems,
  selectSendingClientId,
} from '@/store/outbox/outboxSlice';
import { submitComment, submitReport } from '@/store/outbox/outboxThunks';
import { selectIsRestored } from '@/store/session/sessionSlice';
import { signIn } from '@/store/session/sessionThunks';
import { createResident } from '../../server/tests/support/fixtures';
import { createJpeg } from '../../server/tests/support/images';
import { listStoredIssues } from '../../server/tests/support/storedIssues';
import { backOffice } from '../support/database';
import type { Fault } from '../support/NetworkProxy';
import { createPhone } from '../support/phone';
import { POST_COMMENT, POST_ISSUE, POST_PHOTO } from './issueActions';

const SEED = 20270110;
const RUN_COUNT = 8;
const POLLING = { interval: 5 };

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('report'), photoCount: fc.nat(3) }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('comment'), reportIndex: fc.nat() }) },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('fault'),
      pattern: fc.constantFrom(POST_ISSUE, POST_PHOTO, POST_COMMENT),
      fault: fc.constantFrom<Fault>('drop-response', 'drop-request', { status: 503 }),
      count: fc.integer({ min: 1, max: 6 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('connection'), isOnline: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('restart') }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('settle') }) },
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The app's real store, sender, storage and API client, without the screens, and a model of what it has accepted. */
async function startSimulation() {
  const { residentId, propertyId, email, password } = await createResident(backOffice);
  const phone = await createPhone();
  const reports: { clientId: string; title: string; photoSizes: string[]; comments: string[] }[] = [];
  let store = createAppStore({ apiUrl: phone.network.createProcessUrl(), device: phone.device });
  let stopApp = store.launch();
  await waitFor(() => expect(selectIsRestored(store.getState())).toBe(true), POLLING);
  await store.dispatch(signIn({ email, password }));
  const waitUntilRestored = () => waitFor(() => expect(selectIsOutboxRestored(store.getState())).toBe(true), POLLING);
  await waitUntilRestored();

  async function addReport(photoCount: number) {
    const title = `Report ${reports.length}`;
    const widths = [10, 20, 30].slice(0, photoCount);
    const jpegs = await Promise.all(widths.map((width) => createJpeg({ width })));
    const values = { ...EMPTY_REPORT_VALUES, category: 'other' as const, title };
    await store.dispatch(commitChange(reportDraftChanged({ id: propertyId, propertyId, values })));
    await store.dispatch(
      addDraftPhotos(
        propertyId,
        jpegs.map((jpeg) => phone.photoLibrary.createTemporaryFile(jpeg)),
      ),
    );
    const clientId = await store.dispatch(submitReport(selectReportDraft(store.getState(), propertyId)!));
    reports.push({ clientId: clientId!, title, photoSizes: widths.map((width) => `${width}x60`), comments: [] });
  }

  async function addComment(reportIndex: number) {
    const report = reports[reportIndex % reports.length];
    if (!report) return;
    const { clientId: issueClientId, title: issueTitle } = report;
    const text = `Comment ${report.comments.length}`;
    // A report that has left the outbox is opened from the list, which supplies its id.
    const isInOutbox = selectOutboxItems(store.getState()).some(({ clientId }) => clientId === issueClientId);
    const { rows } = await backOffice.query('SELECT id FROM issues WHERE client_id = $1', [issueClientId]);
    store.dispatch(commentDraftChanged({ issueClientId, text }));
    await store.dispatch(
      submitComment({ propertyId, issueClientId, issueTitle, issueId: isInOutbox ? undefined : rows[0].id }),
    );
    report.comments.push(text);
  }

  async function restartApp() {
    stopApp();
    store = createAppStore({ apiUrl: phone.network.createProcessUrl(), device: phone.device });
    stopApp = store.launch();
    await waitUntilRestored();
  }

  /** Ends any backoff, and waits until the sender is idle or has failed again. */
  async function settleSender() {
    phone.setForeground(false);
    phone.setForeground(true);
    await new Promise(setImmediate);
    await waitFor(() => expect(selectSendingClientId(store.getState())).toBeUndefined(), POLLING);
  }

  async function runStep(step: Step) {
    if (step.kind === 'report') await addReport(step.photoCount);
    if (step.kind === 'comment') await addComment(step.reportIndex);
    if (step.kind === 'fault') phone.network.injectFault(step.pattern, step.fault, step.count);
    if (step.kind === 'connection') phone.setAirplaneMode(!step.isOnline);
    if (step.kind === 'restart') await restartApp();
    if (step.kind === 'settle') await settleSender();
  }

  /** Reconnects, and retries what has used its attempts until the injected faults have run out. */
  async function drainOutbox() {
    phone.setAirplaneMode(false);
    await waitFor(async () => {
      for (const { clientId } of selectOutboxItems(store.getState()).filter(isExhausted)) {
        await store.dispatch(commitChange(itemRetried(clientId)));
      }
      await settleSender();
      expect(selectOutboxItems(store.getState())).toEqual([]);
    }, POLLING);
  }

  return { residentId, reports, runStep, drainOutbox, stopApp: () => stopApp() };
}

it('delivers every report exactly once, with its photos and comments in order, whatever goes wrong', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }), async (steps) => {
    await AsyncStorage.clear();
    const simulation = await startSimulation();
    try {
      for (const step of steps) await simulation.runStep(step);
      await simulation.drainOutbox();
    } finally {
      simulation.stopApp();
    }

    // A report that has used its attempts lets later ones pass, so reports are compared without their order.
    const storedIssues = await listStoredIssues(backOffice, simulation.residentId);
    expect(storedIssues).toHaveLength(simulation.reports.length);
    for (const { title, photoSizes, comments } of simulation.reports) {
      expect(storedIssues).toContainEqual(expect.objectContaining({ title, photoSizes, comments }));
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
