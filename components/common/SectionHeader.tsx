import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  onViewAll?: () => void;
  className?: string;
}

export function SectionHeader({ title, onViewAll, className = '' }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={`mt-1 flex-row items-center justify-between gap-3 ${className}`}>
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {onViewAll && (
        <Touchable
          aria-label={`${t('common.viewAll')}: ${title}`}
          onPress={onViewAll}
          className="-my-3 min-h-11 justify-center pl-3"
        >
          <Text variant="action" color="primary">
            {t('common.viewAll')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
