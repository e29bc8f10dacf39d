import {
  createChecklistTemplate,
  deleteChecklistTemplate,
  updateChecklistTemplate,
} from '../../services/api/checklists';
import { checklistTemplatesQueryOptions } from '../../sync/prefetchWorkingSet';
import { useSaveRecord } from '../common/useSaveRecord';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';

export function useChecklistTemplates() {
  return useScreenQuery(checklistTemplatesQueryOptions);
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
