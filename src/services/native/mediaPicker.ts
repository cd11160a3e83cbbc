import {
  launchImageLibrary,
  type Asset,
  type ImageLibraryOptions,
} from 'react-native-image-picker';

import type {MediaPicker} from '../pickers';
import {describeFile} from './files';

async function pickAsset(
  options: ImageLibraryOptions,
): Promise<(Asset & {uri: string}) | null> {
  const response = await launchImageLibrary({...options, selectionLimit: 1});
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(
      `The media picker returned no file (${response.errorCode}): ${response.errorMessage}`,
    );
  }
  return {...asset, uri: asset.uri};
}

export const mediaPicker: MediaPicker = {
  async pickImage() {
    // These options make both platforms convert HEIC to JPEG.
    const asset = await pickAsset({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
      quality: 0.9,
    });
    return asset && describeFile(asset.uri, asset.fileName, asset.type);
  },

  async pickVideo() {
    // `current` skips a transcoding pass that the compressor would repeat.
    const asset = await pickAsset({
      mediaType: 'video',
      assetRepresentationMode: 'current',
    });
    if (asset === null) {
      return null;
    }
    if (asset.duration === undefined) {
      throw new Error('The media picker returned a video without a duration.');
    }
    const file = await describeFile(asset.uri, asset.fileName, asset.type);
    return {...file, durationSeconds: asset.duration};
  },
};
