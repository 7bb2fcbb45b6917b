import { type Files, TEXT_TYPES } from './files';

const DOWNLOAD_TIME_MS = 60_000;

export const desktopFiles: Files = {
  async pick({ multiple }) {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    return Array.from(input.files ?? [], (file) => ({
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },

  async shareText(name, text, type) {
    const href = URL.createObjectURL(new Blob([text], { type: TEXT_TYPES[type].mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME_MS);
  },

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
