import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../../components';
import { useChangeOrderStatus } from '../../../../hooks/orders/useChangeOrderStatus';
import { useReturnUnrepairedAction } from '../../../../hooks/orders/useReturnUnrepairedAction';
import { showError } from '../../../../stores/feedbackStore';
import { isEstimateOutdated } from '../../../../utils/estimates';

// The next action replaces the pressed one, so a double tap must not reach it.
const DOUBLE_TAP_INTERVAL_MS = 400;

const ACTIONS = {
  start: { icon: 'play-outline', statuses: ['in_progress'] },
  resume: { icon: 'play-outline', statuses: ['in_progress'] },
  reopen: { statuses: ['in_progress'] },
  waitForParts: { statuses: ['waiting_parts'] },
  finish: { icon: 'check', statuses: ['done'] },
  finishAndHandOver: { icon: 'check-all', statuses: ['done', 'handed_over'] },
  handOver: { icon: 'handshake-outline', statuses: ['handed_over'] },
};

/** Returns the names of the primary and the secondary action of an open order. */
function getActionNames({ status, location }) {
  if (status === 'in_progress')
    return [location === 'mobile' ? 'finishAndHandOver' : 'finish', 'waitForParts'];
  if (status === 'waiting_parts') return ['resume'];
  return status === 'done' ? ['handOver', 'reopen'] : ['start'];
}

export default function StatusActions({ order, showsSecondary }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const changeOrderStatus = useChangeOrderStatus(order);
  const returnAction = useReturnUnrepairedAction(order);
  const [isChanging, setIsChanging] = useState(false);
  const [primaryName, secondaryName] = getActionNames(order);

  useEffect(() => {
    if (!isChanging) return undefined;
    const timeoutId = setTimeout(() => setIsChanging(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isChanging]);

  async function runAction(name) {
    setIsChanging(true);
    try {
      const isChanged = await changeOrderStatus(ACTIONS[name].statuses);
      if (!isChanged) navigation.navigate('Work');
    } catch (error) {
      showError(error);
      if (error.code === 'order_has_no_lines') navigation.navigate('Work');
    }
  }

  // The customer declined exactly these lines, so finishing them is not the next step.
  if (returnAction && !isEstimateOutdated(order)) return <Button {...returnAction} />;

  return (
    <Row align="stretch">
      {showsSecondary && secondaryName && (
        <Button
          variant="outlined"
          label={t(`statusActions.${secondaryName}`)}
          disabled={isChanging}
          onPress={() => runAction(secondaryName)}
        />
      )}
      <Button
        fill
        icon={ACTIONS[primaryName].icon}
        label={t(`statusActions.${primaryName}`)}
        isLoading={isChanging}
        onPress={() => runAction(primaryName)}
      />
    </Row>
  );
}
