import type { Files, PickedFile } from '@/services/files/files';

export function aPickedFile(name: string, contents: string | Uint8Array): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(contents));
  return { name, size: bytes.length, read: async () => bytes };
}

/** The picker offers whatever has been shared, and whatever a test adds to `shared`. */
export function fakeFiles() {
  const shared: { name: string; text: string | Uint8Array }[] = [];

  async function share(name: string, text: string) {
    shared.push({ name, text });
  }

  const files: Files = {
    pick: async () => shared.map(({ name, text }) => aPickedFile(name, text)),
    shareText: share,
    sharePdf: share,
    clearCache: () => Promise.resolve(),
  };
  return { ...files, shared };
}
