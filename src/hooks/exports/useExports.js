import { JOB_POLL_INTERVAL_MS } from '../../constants/jobs';
import { createExport, getExport, listExports } from '../../services/api/exports';
import { shareStoredFile } from '../../services/documentSharing';
import { useFileAction } from '../common/useFileAction';
import { usePagedList } from '../common/usePagedList';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';

export function useExportList() {
  return usePagedList({ entity: 'exportJob', fetchPage: listExports });
}

export function useExport(exportId) {
  return useScreenQuery({
    queryKey: ['exportJob', 'detail', exportId],
    queryFn: () => getExport(exportId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && JOB_POLL_INTERVAL_MS,
  });
}

export function useCreateExport() {
  return useServerMutation({ mutationFn: createExport, entities: ['exportJob'] });
}

export function useShareStoredFile() {
  return useFileAction(shareStoredFile);
}
