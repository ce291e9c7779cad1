import { skipToken } from '@reduxjs/toolkit/query';
import { useAppSelector } from '@/hooks/useStore';
import type { Schemas } from '@/services/api/types';
import type { OutboxComment, OutboxItem, OutboxReport, ReportFields } from '@/services/outbox/outboxItem';
import { useGetIssueQuery } from '@/store/api/issuesApi';
import { getPhotoUrl, type PhotoLocation } from '@/store/issues/photoSources';
import { selectCreatedIssueId, selectOutboxItems } from '@/store/outbox/outboxSlice';
import type { CommentTarget } from '@/store/outbox/outboxThunks';
import { getVisibleData, type Query } from '../../common/queryStatus';

/** A report in the outbox has only its clientId until the server acknowledges it. */
export type IssueDetailParams = { issueId: string } | { clientId: string };

/** The server's issue combined with what the outbox still holds for it. It has `issue`, `report` or both. */
export interface IssueDetail {
  issue?: Schemas['IssueDetail'];
  report?: OutboxReport;
  fields: ReportFields;
  photos: PhotoLocation[];
  unsentComments: OutboxComment[];
  commentTarget: CommentTarget;
}

function mergePhotos(issue?: Schemas['IssueDetail'], report?: OutboxReport): PhotoLocation[] {
  const localPhotos = report?.photos.filter(({ rejection }) => !rejection) ?? [];
  const serverPhotos = (issue?.photos ?? []).map((photo) => ({
    clientId: photo.clientId,
    url: getPhotoUrl(photo),
    path: localPhotos.find(({ clientId }) => clientId === photo.clientId)?.path,
  }));
  const unsentPhotos = localPhotos.filter(({ clientId }) => !serverPhotos.some((photo) => photo.clientId === clientId));
  return [...serverPhotos, ...unsentPhotos];
}

function createDetail(
  items: OutboxItem[],
  issue?: Schemas['IssueDetail'],
  report?: OutboxReport,
): IssueDetail | undefined {
  const source = issue ?? (report && { ...report, ...report.fields });
  if (!source) return undefined;
  const { clientId, propertyId, title } = source;
  const unsentComments = items
    .filter((item) => item.kind === 'comment')
    .filter((comment) => comment.issueClientId === clientId)
    // A comment whose response was lost is on the server and in the outbox.
    .filter((comment) => !issue?.events.some((event) => event.clientId === comment.clientId));

  return {
    issue,
    report,
    fields: source,
    photos: mergePhotos(issue, report),
    unsentComments,
    commentTarget: { propertyId, issueId: issue?.id, issueClientId: clientId, issueTitle: title },
  };
}

/** `query` is undefined while the server has no issue to fetch. */
export function useIssueDetail(params: IssueDetailParams): { detail?: IssueDetail; query?: Query<unknown> } {
  const issueId = useAppSelector((state) =>
    'issueId' in params ? params.issueId : selectCreatedIssueId(state, params.clientId),
  );
  const query = useGetIssueQuery(issueId ?? skipToken);
  const issue = getVisibleData(query);
  const items = useAppSelector(selectOutboxItems);
  const clientId = 'clientId' in params ? params.clientId : issue?.clientId;
  const report = items
    .filter((item) => item.kind === 'issue')
    .find((item) => item.clientId === clientId || (issueId !== undefined && item.issueId === issueId));

  return { detail: createDetail(items, issue, report), query: issueId ? query : undefined };
}
