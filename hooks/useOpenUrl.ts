import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toastShown } from '@/store/toastSlice';
import { useAppDispatch } from './useStore';

/** Returns a function that opens a URL in another app, and shows a toast if the phone has none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (url) => {
    Linking.openURL(url).catch(() => dispatch(toastShown({ message: t('common.linkFailed'), tone: 'error' })));
  };
}
