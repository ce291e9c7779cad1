import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { changeTheme, selectThemePreference } from '@/store/themeSlice';
import { toastShown } from '@/store/toastSlice';
import type { ThemePreference } from '@/theme/theme';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function selectTheme(preference: ThemePreference): void {
    dispatch(changeTheme(preference)).catch(() =>
      dispatch(toastShown({ message: t('settings.themeNotSaved'), tone: 'error' })),
    );
  }

  return (
    <>
      <SectionHeader title={t('settings.appearance')} />
      <SegmentedControl
        label={t('settings.theme.label')}
        optionRole="radio"
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={useAppSelector(selectThemePreference)}
        onChange={selectTheme}
      />
    </>
  );
}
