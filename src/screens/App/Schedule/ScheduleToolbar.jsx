import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  Column,
  DatePicker,
  IconButton,
  OptionSheet,
  Row,
  SegmentedControl,
} from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useStaff } from '../../../hooks/users/useStaff';
import { spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import { abbreviateName } from '../../../utils/text';

const PERIODS = ['day', 'week'];

/** Chooses the `period`, `technicianId` and `date` of `view`. */
export default function ScheduleToolbar({ view, onChange }) {
  const { t } = useTranslation('schedule');
  const styles = useStyles(createStyles);
  const technicianSheet = useDisclosure();
  const datePicker = useDisclosure();
  const staff = useStaff().filter(({ id, active }) => active || id === view.technicianId);
  const technician = staff.find(({ id }) => id === view.technicianId);
  const technicianLabel = technician
    ? abbreviateName(technician.name)
    : t('orders:fields.technician');

  return (
    <Row wrap style={styles.toolbar}>
      <Column style={styles.periods}>
        <SegmentedControl
          label={t('period')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={view.period}
          onChange={(period) => onChange({ period })}
        />
      </Column>
      <Chip
        hasMenu
        label={view.technicianId ? technicianLabel : t('everyone')}
        isSelected={Boolean(view.technicianId)}
        onPress={technicianSheet.open}
      />
      <IconButton
        icon="calendar-month-outline"
        label={t('dates.choose')}
        onPress={datePicker.open}
      />
      {technicianSheet.isOpen && (
        <OptionSheet
          title={t('orders:fields.technician')}
          options={[
            { value: undefined, label: t('everyone') },
            ...staff.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={view.technicianId}
          onChange={(technicianId) => onChange({ technicianId })}
          onClose={technicianSheet.close}
        />
      )}
      {datePicker.isOpen && (
        <DatePicker
          label={t('dates.choose')}
          value={view.date}
          onChange={(date) => onChange({ date })}
          onClose={datePicker.close}
        />
      )}
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    toolbar: {
      paddingLeft: spacing.lg,
      paddingRight: 6,
      paddingVertical: 6,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    periods: { flexGrow: 1, flexBasis: 136 },
  });
