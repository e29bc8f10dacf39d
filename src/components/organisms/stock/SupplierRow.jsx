import { formatNipDetail } from '../../../utils/contactDetails';
import { joinDetails } from '../../../utils/text';
import ListRow from '../../molecules/ListRow';

export default function SupplierRow({ supplier: { name, nip, city }, ...props }) {
  return (
    <ListRow
      icon="truck-delivery-outline"
      title={name}
      subtitle={joinDetails(formatNipDetail(nip), city)}
      {...props}
    />
  );
}
