import {useState, type ReactNode} from 'react';
import {Image, StyleSheet, type ImageProps} from 'react-native';
import {FadeIn} from '../basics/FadeIn';

type RemoteImageProps = Pick<ImageProps, 'resizeMode' | 'blurRadius'> & {
  url: string | null | undefined;
  /** Rendered when `url` is missing or fails to load. */
  fallback?: ReactNode;
};

/** Fills its parent and fades in when loaded. */
export function RemoteImage({url, fallback, ...imageProps}: RemoteImageProps) {
  // The state holds URLs, because a recycled list row receives another `url`.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();

  if (!url || url === failedUrl) {
    return fallback;
  }
  return (
    <FadeIn
      key={url}
      isVisible={url === loadedUrl}
      style={StyleSheet.absoluteFill}>
      <Image
        accessibilityIgnoresInvertColors
        source={{uri: url}}
        fadeDuration={0}
        resizeMode="cover"
        {...imageProps}
        onLoad={() => setLoadedUrl(url)}
        onError={() => setFailedUrl(url)}
        style={styles.image}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', height: '100%'},
});
