import { useTranslation } from 'react-i18next';

import {
  Amount,
  Badge,
  BottomSheet,
  Button,
  ButtonRow,
  Card,
  Column,
  Icon,
  Notice,
  Row,
  SyncMark,
  Text,
  Touchable,
} from '../../../../components';
import { ESTIMATE_TONES, OPEN_STATUSES } from '../../../../constants/orders';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useComposeOrderMessage } from '../../../../hooks/orders/useComposeOrderMessage';
import { formatInstant } from '../../../../utils/dates';
import {
  canAnswerEstimate,
  canCreateEstimate,
  isEstimateOutdated,
} from '../../../../utils/estimates';
import { formatMoney } from '../../../../utils/formatNumbers';
import { joinDetails } from '../../../../utils/text';
import AnswerSheet from './AnswerSheet';
import EstimateLines from './EstimateLines';

function EstimateSummary({ estimate, isOrderOpen, onPress }) {
  const { t } = useTranslation('intake');
  const { answerChannel, answeredAt, createdAt, recordedByName } = estimate;
  const state = answeredAt || isOrderOpen ? estimate.status : 'unanswered';
  const source = t(`estimate.sources.${answerChannel ?? 'created'}`, { name: recordedByName });
  return (
    <Touchable onPress={onPress}>
      <Column gap="xs">
        <Row>
          <Row fill gap="xs">
            <Text variant="heading">{t('estimate.title')}</Text>
            <SyncMark syncState={estimate.syncState} />
          </Row>
          <Badge tone={ESTIMATE_TONES[state]} label={t(`estimate.states.${state}`)} />
        </Row>
        <Row justify="space-between">
          <Amount variant="headline" value={estimate.totalGross} />
          <Icon name="chevron-right" />
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinDetails(source, formatInstant(answeredAt ?? createdAt))}
        </Text>
      </Column>
    </Touchable>
  );
}

export default function EstimateCard({ order, onReplace }) {
  const { t } = useTranslation('intake');
  const linesSheet = useDisclosure();
  const answerSheet = useDisclosure();
  const composeMessage = useComposeOrderMessage(order);
  const { estimate } = order;
  const isOrderOpen = OPEN_STATUSES.includes(order.status);
  const isOutdated = isOrderOpen && isEstimateOutdated(order);
  const canAnswer = canAnswerEstimate(order);
  const actions = [
    canAnswer && { icon: 'phone-outline', label: t('answer.record'), onPress: answerSheet.open },
    canAnswer &&
      !isOutdated && {
        icon: 'send-outline',
        label: t('estimate.sendShort'),
        onPress: () => composeMessage('estimate'),
      },
    canCreateEstimate(order) && { icon: 'plus', label: t('estimate.new'), onPress: onReplace },
  ].filter(Boolean);

  return (
    <>
      <Card>
        <EstimateSummary estimate={estimate} isOrderOpen={isOrderOpen} onPress={linesSheet.open} />
        {isOutdated && (
          <Notice
            tone="amber"
            icon="history"
            text={t('estimate.outdated', { total: formatMoney(order.totalGross) })}
          />
        )}
        {actions.length > 0 && (
          <ButtonRow>
            {actions.map((action) => (
              <Button key={action.label} fill isCompact variant="tonal" {...action} />
            ))}
          </ButtonRow>
        )}
      </Card>
      {linesSheet.isOpen && (
        <BottomSheet
          title={t('estimate.title')}
          subtitle={joinDetails(t('estimate.sources.created'), formatInstant(estimate.createdAt))}
          onClose={linesSheet.close}
        >
          <EstimateLines source={estimate} />
        </BottomSheet>
      )}
      {canAnswer && answerSheet.isOpen && <AnswerSheet order={order} onClose={answerSheet.close} />}
    </>
  );
}
