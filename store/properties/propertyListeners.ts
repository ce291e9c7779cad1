import { isRejectedWithValue } from '@reduxjs/toolkit';
import { getApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';
import { getPropertyPath } from '@/services/storage/residentStorage';
import { api } from '../api/api';
import { responsesDiscarded } from '../api/apiReducer';
import { propertiesApi } from '../api/propertiesApi';
import { sosApi } from '../api/sosApi';
import { requireResidentId, selectResidentId } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../types';
import { occupanciesEnded, selectSelectedPropertyId } from './propertiesSlice';
import { selectProperties } from './propertySelectors';
import { switchProperty } from './propertyThunks';

type Property = Schemas['Property'];

function discardEndedProperties(endedProperties: Property[], remainingProperties: Property[]): AppThunk {
  return async (dispatch, getState, { fileStorage }) => {
    const residentId = requireResidentId(getState());
    const propertyIds = endedProperties.map(({ id }) => id);
    const estateIds = endedProperties
      .map(({ estateId }) => estateId)
      .filter((estateId) => !remainingProperties.some((property) => property.estateId === estateId));

    dispatch(occupanciesEnded(endedProperties));
    // The resident's own SOS alert outlives the occupancy, so that they can still cancel it.
    const retainedEndpointNames = [sosApi.endpoints.getLatestSosAlert.name];
    dispatch(responsesDiscarded({ ids: [...propertyIds, ...estateIds], retainedEndpointNames }));
    await Promise.all(propertyIds.map((id) => fileStorage.deleteDirectory(getPropertyPath(residentId, id))));
  };
}

export function startPropertyListeners(startListening: StartListening): void {
  // A 404 may mean that an occupancy has ended, which only the property list can confirm.
  startListening({
    matcher: isRejectedWithValue,
    effect: (action, { dispatch }) => {
      if (getApiFailure(action.payload).code === 'not_found') dispatch(api.util.invalidateTags(['Properties']));
    },
  });

  startListening({
    matcher: propertiesApi.endpoints.listProperties.matchFulfilled,
    effect: async (_action, { dispatch, getState, getOriginalState }) => {
      const properties = selectProperties(getState());
      if (!properties || !selectResidentId(getState())) return;
      const previousProperties = selectProperties(getOriginalState()) ?? [];
      const endedProperties = previousProperties.filter(({ id }) => !properties.some((other) => other.id === id));

      // A sole property is stored as the selection too, so that it stays active when a second one is linked.
      const selectedId = selectSelectedPropertyId(getState());
      const needsSelection = properties.length === 1 || endedProperties.some(({ id }) => id === selectedId);
      if (needsSelection && properties[0]) void dispatch(switchProperty(properties[0].id));

      if (endedProperties.length > 0) await dispatch(discardEndedProperties(endedProperties, properties));
    },
  });
}
