import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { type Files, TEXT_TYPES } from './files';

/** In points. Android takes its margins from the page's own style, and iOS from here. */
const MARGIN = 48;

export const phoneFiles: Files = {
  async pick({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const copy = new File(uri);
      return { name, size: copy.size, read: () => copy.bytes().finally(() => copy.delete()) };
    });
  },

  async shareText(name, text, type) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, TEXT_TYPES[type]);
  },

  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({
      html,
      margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    });
    const named = new File(Paths.cache, name);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async clearCache() {
    // The system keeps folders of its own here too, and may refuse to let those go.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },
};
