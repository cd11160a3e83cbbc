import {Image} from 'react-native';
import wordmarkImage from '../../assets/images/wordmark.png';

const ASPECT_RATIO = 900 / 172;

export function Wordmark({width = 146}: {width?: number}) {
  return (
    <Image
      accessible
      accessibilityLabel="Setlight"
      source={wordmarkImage}
      style={{width, height: width / ASPECT_RATIO}}
    />
  );
}
