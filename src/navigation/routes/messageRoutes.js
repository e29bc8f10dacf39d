import { OWNER_ROLES } from '../../constants/roles';
import MessageComposerScreen from '../../screens/App/Messages/MessageComposerScreen';
import MessageDetailScreen from '../../screens/App/Messages/MessageDetailScreen';
import MessageListScreen from '../../screens/App/Messages/MessageListScreen';
import TemplateEditorScreen from '../../screens/App/Messages/TemplateEditorScreen';
import TemplateListScreen from '../../screens/App/Messages/TemplateListScreen';

export const messageRoutes = [
  {
    name: 'Messages',
    component: MessageListScreen,
    menu: { group: 'service', icon: 'message-text-outline', labelKey: 'messages:title' },
  },
  { name: 'MessageDetail', component: MessageDetailScreen },
  { name: 'MessageComposer', component: MessageComposerScreen, isModal: true },
  {
    name: 'MessageTemplates',
    component: TemplateListScreen,
    roles: OWNER_ROLES,
    menu: { group: 'company', icon: 'text-box-edit-outline', labelKey: 'messages:templates.title' },
  },
  {
    name: 'MessageTemplateEditor',
    component: TemplateEditorScreen,
    roles: OWNER_ROLES,
    isModal: true,
  },
];
