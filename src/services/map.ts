import type {ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Coordinates} from './geolocation';

/** A centre and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** A view of fixed size. It receives no touches; use `onPress`. */
  content: ReactElement;
  /**
   * Android draws `content` into a bitmap. Change this value whenever the
   * appearance of `content` changes, including after its image loads.
   */
  contentKey?: string;
  /** The point of `content` that lies on `coordinates`; `center` by default. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapHandle {
  animateToRegion(region: MapRegion, durationMs?: number): void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  /** Read on mount only; move the map afterwards through `ref`. */
  initialRegion: MapRegion;
  markers?: MapMarker[];
  /** Renders a thumbnail that ignores gestures and passes touches through. */
  isStatic?: boolean;
  /** Set only when the location permission is granted. */
  showsUserPosition?: boolean;
  /** Called when a gesture or an animation ends. */
  onRegionChangeComplete?: (region: MapRegion) => void;
  /** Called for a press on the map outside every marker. */
  onPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  testID?: string;
}
