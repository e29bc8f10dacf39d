import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../stores/connectionStore';
import Card from '../atoms/Card';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

/** A menu of `actions`: `{ label, subtitle, icon, tone, needsConnection, onPress }` or false. */
export default function ActionSheet({ title, actions, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function renderAction({ label, subtitle, icon, tone, needsConnection, onPress }) {
    if (needsConnection && isOffline) {
      return (
        <ListRow
          key={label}
          icon={icon}
          tone="gray"
          title={label}
          subtitle={t('states.needsConnection')}
        />
      );
    }
    const handlePress = () => {
      onClose();
      onPress();
    };
    return (
      <ListRow
        key={label}
        icon={icon}
        tone={tone}
        title={label}
        subtitle={subtitle}
        trailing={null}
        onPress={handlePress}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Card isList>{actions.filter(Boolean).map(renderAction)}</Card>
    </BottomSheet>
  );
}
