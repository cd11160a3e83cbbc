import {keepPreviousData, useQuery} from '@tanstack/react-query';
import round from 'lodash/round';

import type {Coordinates} from '../services/geolocation';
import {
  getNearestCity,
  listCities,
  type CitySummary,
  type Position,
} from './generated';
import {queryKeys} from './queryKeys';

/** Two decimals of a degree are about 1 km. */
const POSITION_DECIMAL_COUNT = 2;

export interface CityChoice {
  city: CitySummary;
  /** The rounded device position; null for a city chosen by name. */
  position: Position | null;
}

/** An empty `searchText` gives the cities with the most upcoming events. */
export function useCities(searchText: string) {
  const params = {q: searchText.trim()};
  return useQuery({
    queryKey: queryKeys.cities.list(params),
    queryFn: async ({signal}) => (await listCities(params, {signal})).items,
    placeholderData: keepPreviousData,
  });
}

/** Rounds `coordinates` first, so the exact position never leaves the device. */
export async function fetchNearestCity(
  coordinates: Coordinates,
): Promise<CityChoice> {
  const position = {
    lat: round(coordinates.latitude, POSITION_DECIMAL_COUNT),
    lng: round(coordinates.longitude, POSITION_DECIMAL_COUNT),
  };
  return {city: await getNearestCity(position), position};
}
