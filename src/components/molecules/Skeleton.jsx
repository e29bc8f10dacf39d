import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import Column from '../atoms/Column';
import Row from '../atoms/Row';

/** Placeholder rows for data that is loading. */
export default function Skeleton({ rowCount = 7 }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.container}>
      {times(rowCount, (index) => (
        <Row key={index} gap="md" style={{ opacity: 1 - index / (rowCount + 1) }}>
          <View style={styles.tile} />
          <Column fill gap="sm">
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.subtitleLine]} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { padding: spacing.lg, gap: spacing.xxl },
    tile: { width: 40, height: 40, borderRadius: radius.card, backgroundColor: colors.border },
    line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
    titleLine: { width: '70%' },
    subtitleLine: { width: '45%' },
  });
