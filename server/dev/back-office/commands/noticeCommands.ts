import { deleteNotice, findEstateId, findNoticeId, insertNotice, pinNotice } from '../notices';
import type { Command } from './command';

export const noticeCommands: Command[] = [
  {
    name: 'post-notice',
    parameterNames: ['estate', 'title', 'markdown'],
    run: async (backOffice, estateName, title, bodyMarkdown) => {
      await insertNotice(backOffice, { estateId: await findEstateId(backOffice, estateName), title, bodyMarkdown });
      return `Posted "${title}" to ${estateName}.`;
    },
  },
  {
    name: 'pin-notice',
    parameterNames: ['title'],
    run: async (backOffice, title) => {
      await pinNotice(backOffice, await findNoticeId(backOffice, title));
      return `Pinned "${title}".`;
    },
  },
  {
    name: 'delete-notice',
    parameterNames: ['title'],
    run: async (backOffice, title) => {
      await deleteNotice(backOffice, await findNoticeId(backOffice, title));
      return `Deleted "${title}".`;
    },
  },
];
