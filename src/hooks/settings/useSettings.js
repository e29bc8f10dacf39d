import { listNumberSeries, updateCompany, updateNumberSeries } from '../../services/api/settings';
import { updateSessionRecord } from '../auth/useAuth';
import { useScreenQuery } from '../common/useScreenQuery';
import { useServerMutation } from '../common/useServerMutation';

export function useUpdateCompany() {
  return useServerMutation({
    entities: ['company'],
    mutationFn: updateCompany,
    onSuccess: (company) => updateSessionRecord('company', company),
  });
}

export function useNumberSeries() {
  return useScreenQuery({ queryKey: ['numberSeries', 'all'], queryFn: listNumberSeries });
}

export function useUpdateNumberSeries(documentType) {
  return useServerMutation({
    entities: ['numberSeries'],
    mutationFn: (changes) => updateNumberSeries(documentType, changes),
  });
}
