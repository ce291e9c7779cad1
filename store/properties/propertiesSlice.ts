import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '@/services/api/types';
import { sessionEnded } from '../session/sessionSlice';

interface PropertiesState {
  selectedPropertyId?: string;
  /** Properties whose occupancy has ended, until the resident has read the message. */
  endedProperties: Schemas['Property'][];
}

const initialState: PropertiesState = { endedProperties: [] };

export const propertiesSlice = createSlice({
  name: 'properties',
  initialState,
  reducers: {
    propertySelected: (state, action: PayloadAction<string | undefined>) => {
      state.selectedPropertyId = action.payload;
    },
    occupanciesEnded: (state, action: PayloadAction<Schemas['Property'][]>) => {
      state.endedProperties.push(...action.payload);
    },
    endedOccupanciesAcknowledged: (state) => {
      state.endedProperties = [];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectSelectedPropertyId: (state) => state.selectedPropertyId,
    selectEndedProperties: (state) => state.endedProperties,
  },
});

export const { propertySelected, occupanciesEnded, endedOccupanciesAcknowledged } = propertiesSlice.actions;
export const { selectSelectedPropertyId, selectEndedProperties } = propertiesSlice.selectors;
