import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import type { Services } from '@/services/services';
import { useDialog } from '@/store/dialog';
import { useFlags } from '@/store/flags';
import { hideToast } from '@/store/toast';
import { App } from '../App';
import { type FakeServer, fakeServer } from '../dev/fakeServer/fakeServer';
import type { Device } from './device';
import { letTimePass } from './driver';
import { fakeBilling } from './fakeBilling';
import { fakeFiles } from './fakeFiles';
import { fakeNetwork } from './fakeNetwork';
import { fakeLocator, fakePhotos, fakeStationFinder, fakeTextReader } from './fakePump';
import { fakeReminders } from './fakeReminders';
import { fakeSecrets } from './fakeSecrets';
import { KeylessMap } from './KeylessMap';
import { emptyDatabase } from './sqlite';
import { type LogContents, storedIn, storeLog } from './storedLog';

interface Setup extends LogContents {
  isFreshInstall?: boolean;
  services?: Partial<Services>;
  server?: FakeServer;
  /** Launches on this device's log, signed in as it is. */
  device?: Device;
}

async function launch(services: Services) {
  useDialog.setState(useDialog.getInitialState());
  hideToast();
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await letTimePass(100);
}

/** Launches the whole app on real SQLite, with stand-ins for the rest of the phone. */
export async function renderApp({ isFreshInstall = false, server = fakeServer(), device, ...setup }: Setup = {}) {
  const database = device?.database ?? (await emptyDatabase());
  const billing = fakeBilling(setup.plan ?? 'free');
  const reminders = fakeReminders();
  const files = fakeFiles();
  const services: Services = {
    openDatabase: async () => database,
    newId: randomUUID,
    billing,
    reminders,
    files,
    locator: fakeLocator(),
    stationFinder: fakeStationFinder(),
    photos: fakePhotos(),
    textReader: fakeTextReader,
    network: fakeNetwork(),
    secrets: device?.secrets ?? fakeSecrets(),
    server: { adapter: server.adapter },
    ClusterMap: KeylessMap,
    ...setup.services,
  };

  useFlags.setState({ ...useFlags.getInitialState(), onboardingDone: !isFreshInstall });
  if (!isFreshInstall && !device) await storeLog(database, setup);
  await launch(services);

  return {
    database,
    billing,
    reminders,
    files,
    server,
    stored: storedIn(database),
    refuseWrites: () => database.read((sql) => sql.script('PRAGMA query_only = ON')),
    restart: async () => {
      screen.unmount();
      await launch(services);
    },
  };
}
