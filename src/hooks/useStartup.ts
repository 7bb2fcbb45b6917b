import { useQuery, useQueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useState } from 'react';
import { openDatabase } from '@/db/database';
import type { Services } from '@/services/services';
import { useFlags } from '@/store/flags';
import { FONT_FILES } from '@/theme/typography';
import { garageQuery, settingsQuery } from './queries';
import type { RunningApp } from './useApp';

/** Opens the database and loads what every screen takes for granted. */
export function useStartup(services: Services) {
  const queryClient = useQueryClient();
  const [wasBlocked, setWasBlocked] = useState(false);

  async function openLog(): Promise<RunningApp> {
    const database = await openDatabase(await services.connectToDatabase(() => setWasBlocked(true)));
    await queryClient.fetchQuery(settingsQuery(database));
    await queryClient.fetchQuery(garageQuery(database));
    return { ...services, database };
  }

  async function start(): Promise<RunningApp> {
    const [app] = await Promise.all([openLog(), loadFonts(FONT_FILES), useFlags.persist.rehydrate()]);
    return app;
  }

  const startup = useQuery({ queryKey: ['startup'], queryFn: start, staleTime: 'static' });
  return { startup, isBlocked: wasBlocked && startup.isPending };
}
