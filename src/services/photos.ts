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
  /** The copy is upright, where a camera's file may lie on its side with only a note saying so. */
  async function replaceWithCopy(uri: string, edited = ImageManipulator.manipulate(uri)): Promise<string> {
    try {
      return (await (await edited.renderAsync()).saveAsync()).uri;
    } finally {
      discard(uri);
    }
  }

  return {
    discard,
    requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

    async pickFromLibrary() {
      // On iOS the picker crops only to a square, which would cut a receipt in half.
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: Platform.OS === 'android',
      });
      const uri = assets?.[0]?.uri ?? null;
      return uri && Platform.OS === 'ios' ? replaceWithCopy(uri) : uri;
    },

    cropToGuide: (photo, viewfinder) =>
      replaceWithCopy(photo.uri, ImageManipulator.manipulate(photo.uri).crop(guideWithin(photo, viewfinder))),
  };
}
