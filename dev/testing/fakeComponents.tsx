import {useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';

import type {GradientProps} from '../../src/services/gradient';
import type {MapProps} from '../../src/services/map';
import type {VideoProps} from '../../src/services/video';

/*
 * Each fake passes its props to a host view, so a test can assert on them with
 * `toHaveProp` and call the handlers with `fireEvent(element, 'ready')`.
 */

export function FakeGradient(props: GradientProps) {
  return <View {...props} />;
}

/** The host view's `positionSeconds` prop is the target of the last seek. */
export function FakeVideo({ref, testID = 'video', ...props}: VideoProps) {
  const [positionSeconds, seekTo] = useState(0);
  useImperativeHandle(ref, () => ({seekTo}));
  const hostProps = {...props, testID, positionSeconds};
  return <View {...hostProps} />;
}

/** The host view's `region` prop is the current region. */
export function FakeMap({ref, markers, testID = 'map', ...props}: MapProps) {
  const [region, setRegion] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({
    animateToRegion(nextRegion) {
      setRegion(nextRegion);
      props.onRegionChangeComplete?.(nextRegion);
    },
  }));
  const hostProps = {...props, testID, region};
  return (
    <View {...hostProps}>
      {markers?.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}>
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
