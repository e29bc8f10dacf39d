import { contractRoutes } from './contractRoutes';
import { customerRoutes } from './customerRoutes';
import { dataRoutes } from './dataRoutes';
import { invoiceRoutes } from './invoiceRoutes';
import { messageRoutes } from './messageRoutes';
import { orderRoutes } from './orderRoutes';
import { paymentRoutes } from './paymentRoutes';
import { reportRoutes } from './reportRoutes';
import { scheduleRoutes } from './scheduleRoutes';
import { settingsRoutes } from './settingsRoutes';
import { stockRoutes } from './stockRoutes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {Function} component
 * @property {string[]} [roles] Who can open it. Everyone, if absent.
 * @property {boolean} [isModal] Slides in from the bottom.
 * @property {{icon: string, labelKey: string}} [tab] Makes it a bottom tab, not a stack screen.
 * @property {{group: string, icon: string, labelKey: string}} [menu] Lists it in More.
 */

export const MENU_GROUPS = ['service', 'stock', 'finance', 'company', 'account'];

/** @type {Route[]} */
const ROUTES = [
  ...orderRoutes,
  ...scheduleRoutes,
  ...customerRoutes,
  ...contractRoutes,
  ...stockRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...messageRoutes,
  ...dataRoutes,
];

function listAllowedRoutes(role) {
  return ROUTES.filter(({ roles }) => !roles || roles.includes(role));
}

export function listRoutes(role) {
  return listAllowedRoutes(role).filter((route) => !route.tab);
}

export function listTabs(role) {
  return listAllowedRoutes(role).filter((route) => route.tab);
}
