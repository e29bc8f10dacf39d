import { findChecklistTemplate, listChecklistEntries } from '../../utils/checklists';
import { useDevice } from '../devices/useDevices';
import { useChecklistTemplates } from './useChecklistTemplates';

export function useChecklistEntries(order) {
  const templates = useChecklistTemplates().data ?? [];
  const deviceKind = useDevice(order.deviceId).data?.kind;
  return listChecklistEntries(order, findChecklistTemplate(templates, deviceKind));
}
