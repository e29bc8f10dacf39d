import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import Section from '../../molecules/Section';
import PagedList from './PagedList';

/**
 * A `PagedList` whose rows form a card. Each row draws its own segment, so it stays virtualised.
 * With `getHeading(item)`, adjacent items with the same text form one card under that heading.
 */
export default function CardList({ list, header, getHeading, renderItem, ...props }) {
  const styles = useStyles(createStyles);

  function renderSegment(item, index) {
    const heading = getHeading?.(item);
    const [isFirst, isLast] = [list.items[index - 1], list.items[index + 1]].map(
      (adjacentItem) => !adjacentItem || getHeading?.(adjacentItem) !== heading,
    );
    return (
      <View style={styles.segment}>
        {isFirst && Boolean(heading) && (
          <View style={styles.heading}>
            <Section isMinor title={heading} />
          </View>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {renderItem(item)}
        </View>
      </View>
    );
  }

  return (
    <PagedList
      {...props}
      isPlain
      list={list}
      header={header ? <View style={styles.header}>{header}</View> : null}
      renderItem={renderSegment}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
    segment: { paddingHorizontal: spacing.lg },
    heading: { marginTop: spacing.sm },
    row: {
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    firstRow: {
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
