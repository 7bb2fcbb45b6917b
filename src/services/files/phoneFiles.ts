import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';

/** In points. Android takes its margins from the page's own style, and iOS from here. */
const MARGIN = 48;

export const phoneFiles: Files = {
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
