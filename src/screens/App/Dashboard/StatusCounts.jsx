import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FittedText, Row, Text, Touchable } from '../../../components';
import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';

const TILE_STATUSES = {
  new: ['new'],
  assigned: ['assigned'],
  active: ['in_progress'],
  waiting: ['waiting_parts'],
  done: ['done', 'handed_over'],
};

/** Today's orders by status. `counts` is undefined until they are loaded. */
export default function StatusCounts({ counts, onSelect }) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.tiles}>
      {Object.entries(TILE_STATUSES).map(([name, statuses]) => {
        const count = counts ? sumBy(statuses, (status) => counts[status]) : '–';
        const label = t(`statusTiles.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={`${label}: ${count}`}
            onPress={() => onSelect(statuses)}
            style={styles.tile}
          >
            <Text variant="headline" color="onHeader">
              {count}
            </Text>
            <FittedText variant="small" color="onHeaderSecondary">
              {label}
            </FittedText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tiles: { columnGap: 6, marginVertical: spacing.xs },
    tile: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: 9,
      borderRadius: radius.card,
      backgroundColor: colors.headerField,
    },
  });
