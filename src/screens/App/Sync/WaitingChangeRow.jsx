import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import ChangeDetails from './ChangeDetails';
import { describeMutation } from './describeMutation';

export default function WaitingChangeRow({ mutation, isBlocked }) {
  const { t } = useTranslation('sync');
  const sheet = useDisclosure();
  const { icon, title, subtitle } = describeMutation(mutation);
  const rowProps = isBlocked
    ? { icon: 'pause', tone: 'gray', subtitle: t('blocked') }
    : { icon, tone: 'amber', subtitle };
  return (
    <>
      <ListRow {...rowProps} title={title} onPress={sheet.open} />
      {sheet.isOpen && (
        <BottomSheet icon={icon} title={title} subtitle={subtitle} onClose={sheet.close}>
          <ChangeDetails mutation={mutation} />
        </BottomSheet>
      )}
    </>
  );
}
