import type { Files } from './files';

export const desktopFiles: Files = {
  /** Prints from a frame of its own, where the browser offers "Save as PDF". */
  async sharePdf(_name, html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
    document.body.append(frame);
    await loaded;
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },

  // A browser hands files over without keeping a copy.
  clearCache: () => Promise.resolve(),
};
