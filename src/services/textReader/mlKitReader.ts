import TextRecognition, { type Frame } from '@react-native-ml-kit/text-recognition';
import { readReceipt } from '@/domain/receipts/readReceipt';
import type { Box } from '@/domain/receipts/rows';
import type { TextReader } from './textReader';

function boxOf({ left, top, width, height }: Frame): Box {
  return [left, top, left + width, top + height];
}

export const mlKitReader: TextReader = {
  async read(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return readReceipt(
      blocks.flatMap(({ lines }) => lines).map(({ text, frame }) => ({ text, box: frame && boxOf(frame) })),
    );
  },
};
