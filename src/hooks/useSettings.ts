import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { writeSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings/settings';
import { settingsQuery } from './queries';
import { useApp } from './useApp';

export function useSettings(): Settings {
  return useSuspenseQuery(settingsQuery(useApp().database)).data;
}

export function useChangeSettings() {
  const { database } = useApp();
  const queryClient = useQueryClient();
  const settings = useSettings();
  return useMutation({
    mutationFn: (change: Partial<Settings>) => database.write((sql) => writeSettings(sql, { ...settings, ...change })),
    onSuccess: () => queryClient.invalidateQueries(settingsQuery(database)),
  }).mutateAsync;
}
