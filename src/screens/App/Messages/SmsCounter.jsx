import { useTranslation } from 'react-i18next';

import { Badge, Row, Text } from '../../../components';
import { countSmsParts, isGsmText, MAX_SMS_PART_COUNT } from '../../../utils/sms';
import { joinDetails } from '../../../utils/text';

export default function SmsCounter({ text }) {
  const { t } = useTranslation('messages');
  if (!text) return null;
  const partCount = countSmsParts(text);
  return (
    <Row gap="md">
      <Text fill variant="small" color="textSecondary">
        {joinDetails(
          t('sms.characterCount', { count: [...text].length }),
          !isGsmText(text) && t('sms.unicodeHint'),
        )}
      </Text>
      <Badge
        label={t('sms.partCount', { count: partCount })}
        tone={partCount > MAX_SMS_PART_COUNT ? 'red' : 'gray'}
      />
    </Row>
  );
}
