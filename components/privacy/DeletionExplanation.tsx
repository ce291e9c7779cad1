import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import type { Tone } from '../common/tones';

const ROW_ICONS = {
  account: 'person-outline',
  issues: 'images-outline',
  alerts: 'location-outline',
  finances: 'document-text-outline',
  receipt: 'receipt-outline',
} satisfies Record<string, IconName>;

interface ExplanationSectionProps {
  title: string;
  tone: Tone;
  rowNames: (keyof typeof ROW_ICONS)[];
}

function ExplanationSection({ title, tone, rowNames }: ExplanationSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} />
      <RowCard>
        {rowNames.map((rowName) => (
          <ListRow
            key={rowName}
            leading={<IconTile icon={ROW_ICONS[rowName]} tone={tone} />}
            title={t(`privacy.explanation.rows.${rowName}.title`)}
            detail={t(`privacy.explanation.rows.${rowName}.detail`)}
          />
        ))}
      </RowCard>
    </>
  );
}

export function DeletionExplanation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="muted">{t('privacy.explanation.introduction')}</Text>
      <ExplanationSection
        title={t('privacy.explanation.deleted')}
        tone="danger"
        rowNames={['account', 'issues', 'alerts']}
      />
      <ExplanationSection title={t('privacy.explanation.kept')} tone="neutral" rowNames={['finances', 'receipt']} />
    </>
  );
}
