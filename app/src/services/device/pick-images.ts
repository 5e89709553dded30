import { launchImageLibrary } from 'react-native-image-picker';

export interface PickedFile {
  name: string;
  /** Append it to a `FormData`. */
  file: Blob;
}

/** Empty when the user cancels. */
export async function pickImages(most = 1): Promise<PickedFile[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    // Turns HEIC into JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  // React Native's FormData takes a file's address where a browser's takes its content.
  return assets.map(({ uri, type, fileName: name = 'photo.jpg' }) => ({
    name,
    file: { uri, type, name } as unknown as Blob,
  }));
}
