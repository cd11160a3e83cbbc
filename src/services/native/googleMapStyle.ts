import type {MapStyleElement} from 'react-native-maps';

import {colors} from '../../theme';

const LAND_COLOR = '#10141C';
const STREET_COLOR = '#222936';
const MAIN_ROAD_COLOR = '#384359';
const WATER_COLOR = '#0F2244';
const PARK_COLOR = '#12241F';

function createGeometryRule(
  featureType: string,
  color: string,
): MapStyleElement {
  return {
    featureType,
    elementType: 'geometry',
    stylers: [{visibility: 'on'}, {color}],
  };
}

/** Later rules override earlier ones. Apple Maps ignores this style. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  {elementType: 'geometry', stylers: [{color: LAND_COLOR}]},
  {elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
  {elementType: 'labels.text.fill', stylers: [{color: colors.textSecondary}]},
  {elementType: 'labels.text.stroke', stylers: [{color: LAND_COLOR}]},
  {featureType: 'poi', stylers: [{visibility: 'off'}]},
  {featureType: 'transit', stylers: [{visibility: 'off'}]},
  createGeometryRule('poi.park', PARK_COLOR),
  createGeometryRule('road', STREET_COLOR),
  createGeometryRule('road.arterial', MAIN_ROAD_COLOR),
  createGeometryRule('road.highway', MAIN_ROAD_COLOR),
  createGeometryRule('water', WATER_COLOR),
];
