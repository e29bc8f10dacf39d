export const ROLE_ICONS = {
  owner: 'shield-account-outline',
  office: 'card-account-details-outline',
  technician: 'account-wrench-outline',
};
