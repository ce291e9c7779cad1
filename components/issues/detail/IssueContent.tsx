import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../common/Card';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { formatCategoryAndLocation } from '../issueLabels';
import { IssueStatusChip } from '../IssueStatusChip';
import { OutboxProgress } from '../outbox/OutboxProgress';
import { PhotoGrid } from '../photos/PhotoGrid';
import { IssueTimeline } from './IssueTimeline';
import { StatusAction } from './StatusAction';
import type { IssueDetail } from './useIssueDetail';

export function IssueContent({ detail }: { detail: IssueDetail }): ReactElement {
  const { t } = useTranslation();
  const { issue, report, fields, photos } = detail;
  return (
    <>
      {report && (
        <Card className="px-4 py-3.5">
          <OutboxProgress item={report} isDetailed />
        </Card>
      )}
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center gap-2">
          {issue && <IssueStatusChip status={issue.status} />}
          <Text variant="detail" color="muted" className="shrink">
            {formatCategoryAndLocation(fields)}
          </Text>
        </View>
        <Text role="heading" variant="heading" selectable>
          {fields.title}
        </Text>
        {fields.description !== '' && (
          <Text color="muted" selectable>
            {fields.description}
          </Text>
        )}
      </View>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      <SectionHeader title={t('issues.detail.progress')} />
      <IssueTimeline detail={detail} />
      {issue && <StatusAction issue={issue} />}
    </>
  );
}
