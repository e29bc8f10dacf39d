import { StyleSheet, View } from 'react-native';

import { PagedList, Section } from '../../../components';
import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';

function getItemType(item) {
  return item.heading ? 'heading' : 'row';
}

/** A `PagedList` whose rows form cards. An item with a `heading` text starts the next card. */
export default function CardList({ list, header, renderItem, ...props }) {
  const styles = useStyles(createStyles);
  const isCardBoundary = (index) => !list.items[index] || list.items[index].heading;

  function renderCardItem(item, index) {
    if (item.heading) {
      return (
        <View style={styles.heading}>
          <Section isMinor title={item.heading} />
        </View>
      );
    }
    return (
      <View
        style={[
          styles.row,
          isCardBoundary(index - 1) && styles.firstRow,
          isCardBoundary(index + 1) && styles.lastRow,
        ]}
      >
        {renderItem(item)}
      </View>
    );
  }

  return (
    <PagedList
      {...props}
      isPlain
      list={list}
      header={header ? <View style={styles.header}>{header}</View> : null}
      getItemType={getItemType}
      renderItem={renderCardItem}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
    heading: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
    row: {
      marginHorizontal: spacing.lg,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  });
