import type { Files } from '@/services/files/files';

export function fakeFiles() {
  const shared: { name: string; text: string }[] = [];

  async function share(name: string, text: string) {
    shared.push({ name, text });
  }

  const files: Files = {
    sharePdf: share,
    clearCache: () => Promise.resolve(),
  };
  return { ...files, shared };
}
