import type { BackOffice } from '../../server/dev/back-office/connection';
import {
  addStaffComment,
  insertIssue,
  insertIssuePhoto,
  setIssueStatus,
  type IssueInput,
} from '../../server/dev/back-office/issues';
import { renderPicture, type SceneName } from './issuePictures';

type IssueStatus = NonNullable<IssueInput['status']>;
type Reporter = Pick<IssueInput, 'residentId' | 'propertyId'>;

interface IssueStory extends Pick<IssueInput, 'title' | 'description' | 'category' | 'commonArea'> {
  hoursAgo: number;
  scenes: SceneName[];
  /** Staff's changes, oldest first. */
  history: { hoursAgo: number; status?: IssueStatus; comment?: string }[];
}

/** One issue for each final status, oldest first. */
const STORIES: Record<IssueStatus, IssueStory> = {
  closed: {
    title: 'Fallen branch on the path',
    description: 'It came down in the storm and blocks the way for prams.',
    category: 'grounds',
    commonArea: 'Dam walkway',
    hoursAgo: 1100,
    scenes: ['branch'],
    history: [
      { hoursAgo: 1090, status: 'in_progress' },
      { hoursAgo: 1060, status: 'resolved', comment: 'The garden team has cleared it and checked the tree.' },
      { hoursAgo: 700, status: 'closed' },
    ],
  },
  withdrawn: {
    title: 'Gate remote not working',
    description: 'The light on the remote does not come on.',
    category: 'gate_access',
    // Staff cannot withdraw an issue, so this one is recorded in that status.
    hoursAgo: 500,
    scenes: [],
    history: [],
  },
  resolved: {
    title: 'Side gate does not latch',
    description: 'It swings open again after closing.',
    category: 'security',
    commonArea: 'North gate',
    hoursAgo: 220,
    scenes: ['gate'],
    history: [
      { hoursAgo: 218, status: 'acknowledged' },
      {
        hoursAgo: 170,
        status: 'in_progress',
        comment: 'A new latch is on order. Security is checking the gate hourly.',
      },
      { hoursAgo: 75, status: 'resolved', comment: 'The new latch is fitted.' },
    ],
  },
  in_progress: {
    title: 'Leak under the kitchen sink',
    description: 'Slow drip from the trap. The cupboard floor is starting to swell.',
    category: 'plumbing',
    hoursAgo: 64,
    scenes: ['leakingTrap', 'swollenFloor'],
    history: [
      { hoursAgo: 50, status: 'acknowledged', comment: 'A plumber will come this week. Will someone be home?' },
      { hoursAgo: 2, status: 'in_progress' },
    ],
  },
  acknowledged: {
    title: 'Street light out',
    description: 'The corner by the bins is completely dark at night.',
    category: 'electrical',
    commonArea: 'Visitor parking',
    hoursAgo: 40,
    scenes: ['streetLight'],
    history: [{ hoursAgo: 26, status: 'acknowledged', comment: "Thank you. It's on the electrician's list." }],
  },
  submitted: {
    title: 'Sprinkler runs all night',
    description: 'The one beside the shallow end. The lawn there is waterlogged.',
    category: 'grounds',
    commonArea: 'Pool garden',
    hoursAgo: 5,
    scenes: [],
    history: [],
  },
};

function getPastTimestamp(hoursAgo: number): string {
  return new Date(Date.now() - hoursAgo * 3_600_000).toISOString();
}

export async function seedIssues(
  backOffice: BackOffice,
  reporter: Reporter,
  finalStatuses = Object.keys(STORIES) as IssueStatus[],
): Promise<void> {
  for (const finalStatus of finalStatuses) {
    const { hoursAgo, scenes, history, ...fields } = STORIES[finalStatus];
    const status = history.length > 0 ? 'submitted' : finalStatus;
    const issueId = await insertIssue(backOffice, {
      ...reporter,
      ...fields,
      status,
      createdAt: getPastTimestamp(hoursAgo),
    });

    for (const scene of scenes) await insertIssuePhoto(backOffice, issueId, await renderPicture(scene));
    for (const change of history) {
      const changedAt = getPastTimestamp(change.hoursAgo);
      if (change.status) await setIssueStatus(backOffice, issueId, change.status, changedAt);
      if (change.comment) await addStaffComment(backOffice, issueId, change.comment, changedAt);
    }
  }
}
