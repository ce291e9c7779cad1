import { combineReducers } from '@reduxjs/toolkit';
import { reduceApiState } from './api/apiReducer';
import { deviceStatusSlice } from './deviceStatusSlice';
import { noticeReadsSlice } from './notices/noticeReadsSlice';
import { onboardingSlice } from './onboardingSlice';
import { draftsSlice } from './outbox/draftsSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { dataExportSlice } from './privacy/dataExportSlice';
import { propertiesSlice } from './properties/propertiesSlice';
import { pushSlice } from './push/pushSlice';
import { sessionSlice } from './session/sessionSlice';
import { securityContactSlice } from './sos/securityContactSlice';
import { sosSlice } from './sos/sosSlice';
import { themeSlice } from './themeSlice';
import { toastSlice } from './toastSlice';

// A slice that holds a resident's data resets itself on sessionEnded.
export const rootReducer = combineReducers({
  api: reduceApiState,
  dataExport: dataExportSlice.reducer,
  deviceStatus: deviceStatusSlice.reducer,
  drafts: draftsSlice.reducer,
  onboarding: onboardingSlice.reducer,
  noticeReads: noticeReadsSlice.reducer,
  outbox: outboxSlice.reducer,
  properties: propertiesSlice.reducer,
  push: pushSlice.reducer,
  securityContact: securityContactSlice.reducer,
  session: sessionSlice.reducer,
  sos: sosSlice.reducer,
  theme: themeSlice.reducer,
  toast: toastSlice.reducer,
});
