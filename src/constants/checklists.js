export const CHECKLIST_ICON = 'clipboard-check-outline';
export const MAX_CHECKLIST_ITEM_COUNT = 100;

export const ITEM_TYPE_ICONS = {
  tick: 'checkbox-marked-outline',
  number: 'numeric',
  text: 'text',
};
