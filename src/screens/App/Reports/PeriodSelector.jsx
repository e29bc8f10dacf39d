import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipRow,
  Column,
  IconButton,
  PeriodPicker,
  Row,
  TextButton,
} from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { spacing } from '../../../themes';
import { formatReportPeriod, PERIOD_PRESETS } from '../../../utils/reportPeriods';

/** `selection` comes from `useReportPeriod`. */
export default function PeriodSelector({ selection }) {
  const { t } = useTranslation('reports');
  const picker = useDisclosure();
  const { preset, offset, period, selectPreset, selectOffset, selectCustomPeriod } = selection;
  return (
    <Column style={styles.selector}>
      <ChipRow isInset>
        {Object.keys(PERIOD_PRESETS).map((name) => (
          <Chip
            key={name}
            label={t(`period.${name}`)}
            isSelected={name === preset}
            onPress={() => selectPreset(name)}
          />
        ))}
        <Chip
          isIconOnly
          icon="calendar-range"
          label={t('filters.customPeriod')}
          isSelected={!preset}
          onPress={picker.open}
        />
      </ChipRow>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          label={t('period.previous')}
          disabled={!preset}
          onPress={() => selectOffset(offset - 1)}
        />
        <Column fill>
          <TextButton
            icon="calendar-outline"
            label={formatReportPeriod(period)}
            onPress={picker.open}
          />
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('period.next')}
          disabled={!offset}
          onPress={() => selectOffset(offset + 1)}
        />
      </Row>
      {picker.isOpen && (
        <PeriodPicker value={period} onChange={selectCustomPeriod} onClose={picker.close} />
      )}
    </Column>
  );
}

// The touch targets already leave space around the controls.
const styles = StyleSheet.create({
  selector: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
