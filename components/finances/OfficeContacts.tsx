import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { Schemas } from '@/services/api/types';
import { createEmailUrl, createPhoneUrl } from '@/utils/contactUrls';
import { RowCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

export function OfficeContacts({ estate }: { estate: Schemas['Estate'] }): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { officePhone, officeEmail } = estate;
  if (!officePhone && !officeEmail) return null;

  return (
    <>
      <SectionHeader title={t('finances.payment.office')} />
      <RowCard>
        {officePhone ? (
          <ListRow
            leading={<IconTile icon="call-outline" tone="primary" />}
            title={t('finances.payment.call')}
            detail={officePhone}
            onPress={() => openUrl(createPhoneUrl(officePhone))}
          />
        ) : null}
        {officeEmail ? (
          <ListRow
            leading={<IconTile icon="mail-outline" tone="info" />}
            title={t('finances.payment.email')}
            detail={officeEmail}
            onPress={() => openUrl(createEmailUrl(officeEmail))}
          />
        ) : null}
      </RowCard>
    </>
  );
}
