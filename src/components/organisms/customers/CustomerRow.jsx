import { formatNipDetail, formatPhone } from '../../../utils/contactDetails';
import { joinDetails } from '../../../utils/text';
import ListRow from '../../molecules/ListRow';

export default function CustomerRow({ customer, ...props }) {
  const { name, nip, phone, city, syncState } = customer;
  const subtitle = joinDetails(phone && formatPhone(phone), city) || formatNipDetail(nip);
  return (
    <ListRow
      icon={nip ? 'domain' : 'account-outline'}
      title={name}
      subtitle={subtitle}
      syncState={syncState}
      {...props}
    />
  );
}
