import moment from 'moment-timezone';
import type { BackOffice } from '../../server/dev/back-office/connection';
import { insertNotice } from '../../server/dev/back-office/notices';

interface SeedNotice {
  title: string;
  bodyMarkdown: string;
  hoursAgo: number;
  pinned?: boolean;
}

export const MEETING_NOTICE: SeedNotice = {
  title: 'Annual general meeting',
  hoursAgo: 9 * 24,
  pinned: true,
  bodyMarkdown: `The meeting starts at **18:30** in the clubhouse on the first Thursday of next month. All owners are welcome.

> Can't attend? Proxy forms are due *two days before* the meeting.

## Agenda

1. The trustees' report
2. Next year's budget
3. Election of trustees

| Levy | Now | Proposed |
| --- | ---: | ---: |
| Monthly | 2,450.00 | 2,590.00 |
| Reserve | 180.00 | 195.00 |

Read the [meeting pack](https://willowcreek.example/agm), or write to office@willowcreek.example with the subject \`AGM\`.`,
};

export const WILLOW_CREEK_NOTICES: SeedNotice[] = [
  MEETING_NOTICE,
  {
    title: 'Water off on Tuesday, 09:00–13:00',
    hoursAgo: 1,
    bodyMarkdown: `The municipality is replacing a valve on the main line. Please store water for the morning.

- Keep taps closed while the water is off.
- Run the cold tap for a minute afterwards.

Still dry at 14:00? [Call the office](tel:0115550100).`,
  },
  {
    title: 'New gate remotes are ready',
    hoursAgo: 3 * 24,
    bodyMarkdown: 'Collect yours at the gatehouse and bring the old one with you.',
  },
  {
    title: 'Longer pool hours',
    hoursAgo: 13 * 24,
    bodyMarkdown: 'The pool stays open until 20:00 for the rest of the school holidays.',
  },
];

export const HARBOUR_VIEW_NOTICES: SeedNotice[] = [
  {
    title: 'Lift inspection on Monday',
    hoursAgo: 26,
    bodyMarkdown: 'The east lift is out of service from **10:00 to 12:00**. Please use the west lift or the stairs.',
  },
  {
    title: 'Bicycle store clear-out',
    hoursAgo: 20 * 24,
    bodyMarkdown: 'Tag your bicycle with your flat number. Untagged bicycles go to charity at the end of the month.',
  },
];

export async function seedNotices(backOffice: BackOffice, estateId: string, notices: SeedNotice[]): Promise<void> {
  for (const { hoursAgo, ...notice } of notices) {
    const postedAt = moment().subtract(hoursAgo, 'hours').startOf('hour').toDate();
    await insertNotice(backOffice, { ...notice, estateId, postedAt });
  }
}
