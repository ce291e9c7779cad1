import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { colorScheme } from 'nativewind';
import { createStoredValue } from '@/services/storage/storedValues';
import type { ThemePreference } from '@/theme/theme';
import type { AppThunk } from './types';

const storedPreference = createStoredValue<ThemePreference>('theme');
const initialState: { preference: ThemePreference } = { preference: 'system' };

export const themeSlice = createSlice({
  name: 'theme',
  initialState,
  reducers: {
    themeApplied: (_state, action: PayloadAction<ThemePreference>) => ({ preference: action.payload }),
  },
  selectors: { selectThemePreference: (state) => state.preference },
});

export const { selectThemePreference } = themeSlice.selectors;

function applyTheme(preference: ThemePreference): AppThunk<void> {
  return (dispatch) => {
    colorScheme.set(preference);
    dispatch(themeSlice.actions.themeApplied(preference));
  };
}

export function restoreTheme(): AppThunk {
  return async (dispatch) => dispatch(applyTheme((await storedPreference.load()) ?? 'system'));
}

export function changeTheme(preference: ThemePreference): AppThunk {
  return (dispatch) => {
    dispatch(applyTheme(preference));
    return storedPreference.save(preference);
  };
}
