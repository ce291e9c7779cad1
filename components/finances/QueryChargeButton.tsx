import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { MAX_LENGTHS } from '@/services/outbox/reportRules';
import { formatDate } from '@/utils/dates';
import { formatMoney, getAmountSign } from '@/utils/money';
import { truncateText } from '@/utils/text';
import { Button } from '../common/Button';

// Leaves most of the report's description for the resident's question.
const MAX_QUOTED_LENGTH = 200;

interface QueryChargeButtonProps {
  /** A levy or a statement line. */
  charge: { id: string; description: string; amount: string; date: string };
  /** Closes the sheet that holds the button. */
  onPress: () => void;
}

/** Opens the report form, filled in with the charge. */
export function QueryChargeButton({ charge, onPress }: QueryChargeButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useActiveProperty().estate;

  function openForm(): void {
    const quote = {
      description: truncateText(charge.description.replace(/\s+/g, ' '), MAX_QUOTED_LENGTH),
      amount: formatMoney(charge.amount, currency),
      date: formatDate(charge.date, 'D MMMM YYYY'),
    };
    onPress();
    navigation.navigate('ReportIssue', {
      draftId: charge.id,
      initialValues: {
        category: 'other',
        title: truncateText(t('issues.chargeQuery.title', quote), MAX_LENGTHS.title),
        description: t('issues.chargeQuery.description', quote),
      },
    });
  }

  const label = t(getAmountSign(charge.amount) < 0 ? 'issues.chargeQuery.paymentAction' : 'issues.chargeQuery.action');
  return <Button label={label} icon="help-circle-outline" variant="secondary" onPress={openForm} />;
}
