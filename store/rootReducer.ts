import { combineReducers } from '@reduxjs/toolkit';
import { reduceApiState } from './api/apiReducer';
import { deviceStatusSlice } from './deviceStatusSlice';
import { draftsSlice } from './outbox/draftsSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { propertiesSlice } from './properties/propertiesSlice';
import { pushSlice } from './push/pushSlice';
import { sessionSlice } from './session/sessionSlice';
import { sosSlice } from './sos/sosSlice';
import { themeSlice } from './themeSlice';
import { toastSlice } from './toastSlice';

// A slice that holds a resident's data resets itself on sessionEnded.
export const rootReducer = combineReducers({
  api: reduceApiState,
  deviceStatus: deviceStatusSlice.reducer,
  drafts: draftsSlice.reducer,
  outbox: outboxSlice.reducer,
  properties: propertiesSlice.reducer,
  push: pushSlice.reducer,
  session: sessionSlice.reducer,
  sos: sosSlice.reducer,
  theme: themeSlice.reducer,
  toast: toastSlice.reducer,
});
