import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '@/utils/text';
import { Text } from '../common/Text';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
  className?: string;
}

export function CharacterCounter({ text, maxLength, className }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const count = countCharacters(text);
  return (
    <Text
      accessibilityHint={t('issues.form.characterCount', { count, max: maxLength })}
      variant="detail"
      color={count > maxLength ? 'danger' : 'muted'}
      maxFontSizeMultiplier={1.3}
      isTabular
      className={className}
    >
      {`${count}/${maxLength}`}
    </Text>
  );
}
