import Card from '../atoms/Card';
import ActionRow from './ActionRow';
import BottomSheet from './BottomSheet';

/** A menu of `actions`: `{ label, subtitle, icon, tone, needsConnection, onPress }` or false. */
export default function ActionSheet({ title, actions, onClose }) {
  function runAction({ onPress }) {
    onClose();
    onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Card isList>
        {actions.filter(Boolean).map((action) => (
          <ActionRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </Card>
    </BottomSheet>
  );
}
