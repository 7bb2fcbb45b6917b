import { type QueryClient, useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useState } from 'react';
import { createHttp } from '@/api/client';
import { readAccount } from '@/db/account';
import type { Services } from '@/services/services';
import { createSyncScheduler } from '@/services/sync/scheduler';
import { showSyncStatus } from '@/store/syncStatus';
import { FONT_FILES } from '@/theme/typography';
import { garageQuery, logWithChangesTo, planQuery, sessionQuery, settingsQuery } from './queries';
import type { RunningApp } from './useApp';

async function openLog(services: Services, queryClient: QueryClient, onBlocked: () => void): Promise<RunningApp> {
  const { secrets, server, newId } = services;
  const database = await services.openDatabase(onBlocked);
  // On iOS a token outlives an uninstall.
  if (!(await database.read(readAccount))) await secrets.clearToken();

  await Promise.all([
    queryClient.fetchQuery(settingsQuery(database)),
    queryClient.fetchQuery(planQuery(database)),
    queryClient.fetchQuery(sessionQuery(database, secrets)),
    queryClient.fetchQuery(garageQuery(database)),
  ]);

  const http = createHttp(server, secrets.readToken);
  const sync = createSyncScheduler({ database, http, newId }, secrets, {
    onStatus: showSyncStatus,
    onFinished: (changed) => queryClient.refetchQueries(logWithChangesTo(changed)),
  });
  return { ...services, database, http, sync };
}

/** Opens the database and loads what every screen takes for granted. */
export function useStartup(services: Services) {
  const [wasBlocked, setWasBlocked] = useState(false);
  const startup = useQuery({
    queryKey: ['startup'],
    staleTime: 'static',
    async queryFn({ client }) {
      const [app] = await Promise.all([openLog(services, client, () => setWasBlocked(true)), loadFonts(FONT_FILES)]);
      return app;
    },
  });
  return { startup, isBlocked: wasBlocked && startup.isPending };
}
