import { useQuery } from '@tanstack/react-query';

import {
  createChecklistTemplate,
  deleteChecklistTemplate,
  updateChecklistTemplate,
} from '../../services/api/checklists';
import { checklistTemplatesQueryOptions } from '../../sync/prefetchWorkingSet';
import { useSaveRecord } from '../common/useSaveRecord';
import { useServerMutation } from '../common/useServerMutation';

export function useChecklistTemplates() {
  return useQuery(checklistTemplatesQueryOptions);
}

export function useSaveChecklistTemplate(template) {
  return useSaveRecord({
    entity: 'checklistTemplate',
    record: template,
    createRecord: createChecklistTemplate,
    updateRecord: updateChecklistTemplate,
  });
}

export function useDeleteChecklistTemplate() {
  return useServerMutation({
    entities: ['checklistTemplate'],
    mutationFn: deleteChecklistTemplate,
  });
}
