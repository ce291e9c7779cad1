import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useListPropertiesQuery } from '@/store/api/propertiesApi';
import { RowCard } from '../common/Card';
import { StatementIllustration } from '../common/illustrations/StatementIllustration';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { CopyRow } from './CopyRow';
import { OfficeContacts } from './OfficeContacts';

const BANK_FIELDS = ['bankName', 'bankAccountName', 'bankAccountNumber', 'bankBranchCode'] as const;

export function HowToPayScreen(): ReactElement {
  const { t } = useTranslation();
  // Refetches on mount, since a payment to outdated bank details is hard to undo.
  const propertiesQuery = useListPropertiesQuery();
  const { estate, unitLabel, paymentReference } = useActiveProperty();
  const bankRows = BANK_FIELDS.flatMap((field) => {
    const value = estate[field];
    return value ? [<CopyRow key={field} label={t(`finances.payment.${field}`)} value={value} />] : [];
  });

  return (
    <Screen title={t('finances.payment.title')}>
      <ScrollContent queries={[propertiesQuery]}>
        {bankRows.length > 0 ? (
          <>
            <Text color="muted">{t('finances.payment.intro')}</Text>
            <SectionHeader title={t('finances.payment.bankDetails')} />
            <RowCard>{bankRows}</RowCard>
          </>
        ) : (
          <MessageState
            picture={<StatementIllustration />}
            title={t('finances.payment.empty.title')}
            message={t('finances.payment.empty.message')}
          />
        )}
        {paymentReference ? (
          <>
            <RowCard>
              <CopyRow label={t('finances.payment.reference')} value={paymentReference} />
            </RowCard>
            <Text variant="detail" color="muted" className="-mt-1 px-1">
              {t('finances.payment.referenceHint', { unit: unitLabel })}
            </Text>
          </>
        ) : null}
        <OfficeContacts estate={estate} />
      </ScrollContent>
    </Screen>
  );
}
