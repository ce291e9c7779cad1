import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function ScreenHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Read once, so that the button does not vanish while the screen slides away.
  const [canGoBack] = useState(() => navigation.canGoBack());

  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-5 pb-3 pt-1">
      <View className="w-11">
        {canGoBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            className="bg-field"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text role="heading" variant="section" maxFontSizeMultiplier={1.5} className="mr-[52px] flex-1 text-center">
        {title}
      </Text>
    </View>
  );
}
