import { CHECKLIST_ICON } from '../../constants/checklists';
import { INSPECTION_ICON, SCHEDULE_ICON } from '../../constants/orders';
import { OWNER_ROLES } from '../../constants/roles';
import ChecklistEditorScreen from '../../screens/App/Checklists/ChecklistEditorScreen';
import ChecklistListScreen from '../../screens/App/Checklists/ChecklistListScreen';
import DueDeviceListScreen from '../../screens/App/Inspections/DueDeviceListScreen';
import ScheduleScreen from '../../screens/App/Schedule/ScheduleScreen';
import UnscheduledOrderListScreen from '../../screens/App/Schedule/UnscheduledOrderListScreen';

export const scheduleRoutes = [
  {
    name: 'Schedule',
    component: ScheduleScreen,
    menu: { group: 'service', icon: SCHEDULE_ICON, labelKey: 'schedule:title' },
  },
  { name: 'UnscheduledOrders', component: UnscheduledOrderListScreen },
  {
    name: 'DueDevices',
    component: DueDeviceListScreen,
    menu: { group: 'service', icon: INSPECTION_ICON, labelKey: 'schedule:due.title' },
  },
  {
    name: 'Checklists',
    component: ChecklistListScreen,
    roles: OWNER_ROLES,
    menu: { group: 'company', icon: CHECKLIST_ICON, labelKey: 'checklists:title' },
  },
  { name: 'ChecklistEditor', component: ChecklistEditorScreen, roles: OWNER_ROLES, isModal: true },
];
