import { useMutation, useQueryClient } from '@tanstack/react-query';
import { wipeDatabase } from '@/db/wipe';
import { useFlags } from '@/store/flags';
import { hideToast } from '@/store/toast';
import { WHOLE_LOG } from './queries';
import { useApp } from './useApp';

export function useDeleteAllData() {
  const { database, files } = useApp();
  const queryClient = useQueryClient();

  async function deleteAllData() {
    await files.clearCache();
    await wipeDatabase(database);
    // A toast may still be offering to undo a deletion.
    hideToast();
    await queryClient.refetchQueries(WHOLE_LOG);
    useFlags.setState(useFlags.getInitialState());
  }

  return useMutation({ mutationFn: deleteAllData }).mutateAsync;
}
