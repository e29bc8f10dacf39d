import {
  createApiKey,
  createWorkspaceArchive,
  listApiKeys,
  listWorkspaceArchives,
  revokeApiKey,
} from '../../services/api/integration';
import { showError } from '../../stores/feedbackStore';
import { usePagedList } from '../common/usePagedList';
import { useServerMutation } from '../common/useServerMutation';

export function useApiKeyList() {
  return usePagedList({ entity: 'apiKey', fetchPage: listApiKeys });
}

export function useCreateApiKey() {
  return useServerMutation({ mutationFn: createApiKey, entities: ['apiKey'] });
}

export function useRevokeApiKey() {
  return useServerMutation({ mutationFn: revokeApiKey, entities: ['apiKey'], onError: showError });
}

export function useWorkspaceArchiveList() {
  return usePagedList({ entity: 'workspaceArchive', fetchPage: listWorkspaceArchives });
}

export function useCreateWorkspaceArchive() {
  return useServerMutation({
    mutationFn: createWorkspaceArchive,
    entities: ['workspaceArchive'],
    onError: showError,
  });
}
