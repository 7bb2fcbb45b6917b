import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { guideWithin, type Size } from '@/domain/receipts/guide';

export interface Photo extends Size {
  uri: string;
}

export interface Photos {
  requestCamera(): Promise<boolean>;
  /** Gives the address of our own copy, or null if the driver cancels. */
  pickFromLibrary(): Promise<string | null>;
  /** Gives the address of the cropped copy, and deletes the whole photo. */
  cropToGuide(photo: Photo, viewfinder: Size): Promise<string>;
  discard(uri: string): void;
}

export function devicePhotos(discard: Photos['discard']): Photos {
  return {
    discard,
    requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

    async pickFromLibrary() {
      // On iOS the picker crops only to a square, which would cut a receipt in half.
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: Platform.OS === 'android',
      });
      return assets?.[0]?.uri ?? null;
    },

    async cropToGuide(photo, viewfinder) {
      try {
        const cropped = await ImageManipulator.manipulate(photo.uri).crop(guideWithin(photo, viewfinder)).renderAsync();
        return (await cropped.saveAsync()).uri;
      } finally {
        discard(photo.uri);
      }
    },
  };
}
