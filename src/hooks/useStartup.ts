import { useQuery, useQueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useState } from 'react';
import type { Services } from '@/services/services';
import { FONT_FILES } from '@/theme/typography';
import { garageQuery, planQuery, settingsQuery } from './queries';
import type { RunningApp } from './useApp';

/** Opens the database and loads what every screen takes for granted. */
export function useStartup(services: Services) {
  const queryClient = useQueryClient();
  const [wasBlocked, setWasBlocked] = useState(false);

  async function openLog(): Promise<RunningApp> {
    const database = await services.openDatabase(() => setWasBlocked(true));
    await queryClient.fetchQuery(settingsQuery(database));
    await queryClient.fetchQuery(planQuery(database));
    await queryClient.fetchQuery(garageQuery(database));
    return { ...services, database };
  }

  async function start(): Promise<RunningApp> {
    const [app] = await Promise.all([openLog(), loadFonts(FONT_FILES)]);
    return app;
  }

  const startup = useQuery({ queryKey: ['startup'], queryFn: start, staleTime: 'static' });
  return { startup, isBlocked: wasBlocked && startup.isPending };
}
