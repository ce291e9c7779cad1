import { createSelector } from '@reduxjs/toolkit';
import { selectActiveProperty, selectProperties } from '../properties/propertySelectors';
import { hasContent, selectReportDrafts } from './draftsSlice';
import { selectOutboxItems } from './outboxSlice';

/** The active property's items, and those of an ended occupancy, which no other list would show. */
export const selectListedItems = createSelector(
  [selectOutboxItems, selectProperties, selectActiveProperty],
  (items, properties, activeProperty) =>
    items.filter(
      ({ propertyId }) => propertyId === activeProperty?.id || !properties?.some(({ id }) => id === propertyId),
    ),
);

/** The active property's drafts, except the edits of rejected reports, which their items represent. */
export const selectListedDrafts = createSelector(
  [selectReportDrafts, selectOutboxItems, selectActiveProperty],
  (drafts, items, activeProperty) =>
    Object.values(drafts)
      .filter((draft) => draft.propertyId === activeProperty?.id && hasContent(draft))
      .filter((draft) => !items.some(({ clientId }) => clientId === draft.id)),
);

export const selectPickerDraftId = createSelector(
  [selectReportDrafts],
  (drafts) => Object.values(drafts).find(({ isPickerOpen }) => isPickerOpen)?.id,
);
