import { useTranslation } from 'react-i18next';

import { formatVisitList } from '../../../utils/schedule';
import Notice from '../../molecules/Notice';

/** Names the `visits` with which another one overlaps. */
export default function OverlapNotice({ visits }) {
  const { t } = useTranslation('schedule');
  const text = `${t('overlap.with')}\n${formatVisitList(visits)}`;
  return <Notice tone="red" icon="alert" text={text} />;
}
