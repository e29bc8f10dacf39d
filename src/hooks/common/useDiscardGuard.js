import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '../../stores/feedbackStore';

/** Asks before the screen is left while `hasEdits` is true. */
export function useDiscardGuard(hasEdits, onDiscard) {
  const navigation = useNavigation();
  usePreventRemove(hasEdits, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
