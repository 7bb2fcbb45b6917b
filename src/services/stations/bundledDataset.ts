import { Asset } from 'expo-asset';

/** The dataset is generated and may be absent, so it is looked for instead of being imported. */
export async function readBundledDataset(readText: (uri: string) => Promise<string>): Promise<string | null> {
  const folder = require.context('../../../assets/stations', false, /\.stations$/);
  const [file] = folder.keys();
  if (!file) return null;

  const asset = await Asset.fromModule(folder<number>(file)).downloadAsync();
  return readText(asset.localUri ?? asset.uri);
}
