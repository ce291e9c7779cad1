import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/store/toastSlice';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

export function CopyRow({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function copyValue(): Promise<void> {
    await setStringAsync(value);
    dispatch(toastShown({ message: t('finances.payment.copied', { label }), tone: 'success' }));
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end py-3 pl-4">
      <View accessible className="shrink grow basis-36 gap-0.5">
        <Text variant="detail" color="muted">
          {label}
        </Text>
        <Text variant="button" selectable>
          {value}
        </Text>
      </View>
      <Button
        label={t('finances.payment.copy')}
        accessibilityLabel={t('finances.payment.copyLabel', { label })}
        icon="copy-outline"
        variant="plain"
        size="small"
        onPress={copyValue}
      />
    </View>
  );
}
