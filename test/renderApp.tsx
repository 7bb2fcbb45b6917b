import { randomUUID } from 'node:crypto';
import { render, screen, waitFor } from '@testing-library/react-native';
import { openDatabase } from '@/db/database';
import type { Services } from '@/services/services';
import { useDialog } from '@/store/dialog';
import { useFlags } from '@/store/flags';
import { hideToast } from '@/store/toast';
import { App } from '../App';
import { connectToMemory } from './sqlite';
import { type LogContents, storedIn, storeLog } from './storedLog';

interface Setup extends LogContents {
  isFreshInstall?: boolean;
  services?: Partial<Services>;
}

async function launch(services: Services) {
  useDialog.setState(useDialog.getInitialState());
  hideToast();
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
}

/** Launches the whole app on real SQLite, with stand-ins for the rest of the phone. */
export async function renderApp({ isFreshInstall = false, ...setup }: Setup = {}) {
  const sql = await connectToMemory();
  const database = await openDatabase(sql);
  const services: Services = {
    connectToDatabase: async () => sql,
    newId: randomUUID,
    ...setup.services,
  };

  useFlags.setState({ ...useFlags.getInitialState(), onboardingDone: !isFreshInstall });
  if (!isFreshInstall) await storeLog(database, setup);
  await launch(services);

  return {
    database,
    stored: storedIn(database),
    refuseWrites: () => sql.script('PRAGMA query_only = ON'),
    async restart() {
      screen.unmount();
      await launch(services);
    },
  };
}
