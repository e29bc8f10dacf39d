export const ALL_ROLES = ['owner', 'office', 'technician'];
export const OFFICE_ROLES = ['owner', 'office'];
export const OWNER_ROLES = ['owner'];
