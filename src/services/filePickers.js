import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { measureFile } from './deviceFiles';

export class PickerDeniedError extends Error {}

async function describeFile({ uri, name, mimeType }) {
  return {
    uri,
    name: name ?? uri.split('/').pop(),
    mimeType,
    // A picker's own size is optional, and can be that of a photo before it was converted.
    sizeBytes: await measureFile(uri),
  };
}

async function readPickerResult(pendingResult) {
  try {
    const { assets } = await pendingResult;
    return await Promise.all(
      (assets ?? []).map((asset) => describeFile({ name: asset.fileName, ...asset }))
    );
  } catch (error) {
    if (/PERMISSION/.test(error.code)) throw new PickerDeniedError(error.message);
    throw error;
  }
}

/** Each picker resolves to `[{ name, mimeType, sizeBytes, uri }]`, which is empty on cancel. */
export function pickDocuments({ multiple = true } = {}) {
  return readPickerResult(getDocumentAsync({ multiple, base64: false }));
}

export function pickPhotos() {
  return readPickerResult(
    launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      // JPEG in place of HEIC, which teammates' browsers cannot display.
      preferredAssetRepresentationMode: 'compatible',
    })
  );
}

export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new PickerDeniedError('Camera permission was denied');
  return readPickerResult(launchCameraAsync());
}
