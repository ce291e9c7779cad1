import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/sessionSlice';

const initialState = { isExporting: false };

// Settings and the deletion screen both start an export, and two at once would write to the same file.
export const dataExportSlice = createSlice({
  name: 'dataExport',
  initialState,
  reducers: {
    exportStarted: () => ({ isExporting: true }),
    exportFinished: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectIsExporting: (state) => state.isExporting },
});

export const { exportStarted, exportFinished } = dataExportSlice.actions;
export const { selectIsExporting } = dataExportSlice.selectors;
