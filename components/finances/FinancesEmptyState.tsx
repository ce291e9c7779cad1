import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { StatementIllustration } from '../common/illustrations/StatementIllustration';
import { MessageState } from '../common/MessageState';

/** On a shorter window, the balance card and the illustration would push the text off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

export function FinancesEmptyState({ section }: { section: 'levies' | 'statements' }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <MessageState
      picture={height >= MIN_ILLUSTRATED_WINDOW_HEIGHT ? <StatementIllustration /> : undefined}
      title={t(`finances.${section}.empty.title`)}
      message={t(`finances.${section}.empty.message`)}
    />
  );
}
