import * as ImagePicker from 'expo-image-picker';

/** Each method resolves to the URIs of temporary files; none if the user canceled. */
export interface PhotoPicker {
  takePhoto(): Promise<string[]>;
  pickPhotos(maxPhotoCount: number): Promise<string[]>;
  /** Android may end the app while the picker is open, and delivers the result on the next start. */
  recoverPhotos(): Promise<string[]>;
}

function listUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export const photoPicker: PhotoPicker = {
  takePhoto: async () => listUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),

  async pickPhotos(maxPhotoCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxPhotoCount,
    });
    return listUris(result);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
};
