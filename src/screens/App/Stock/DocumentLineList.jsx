import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, PagedList } from '../../../components';
import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';

/** A document's `lines` below `children`, drawn as one card but virtualised. */
export default function DocumentLineList({ lines, renderLine, emptyMessage, onRefresh, children }) {
  const { t } = useTranslation('stock');
  const styles = useStyles(createStyles);
  return (
    <PagedList
      isPlain
      list={{ items: lines, refetch: onRefresh }}
      header={
        <Column gap="md" style={styles.header}>
          {children}
        </Column>
      }
      renderItem={(line, index) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === lines.length - 1 && styles.lastRow,
          ]}
        >
          {renderLine(line)}
        </View>
      )}
      emptyState={{ icon: 'package-variant', title: t('lines.emptyTitle'), message: emptyMessage }}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { padding: spacing.lg, paddingBottom: 0 },
    row: {
      marginHorizontal: spacing.lg,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  });
