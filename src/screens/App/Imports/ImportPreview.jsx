import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  Card,
  Chip,
  Column,
  ErrorNotice,
  Notice,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useImportFile } from '../../../hooks/imports/useImports';
import { spacing } from '../../../themes';
import { formatQuantity } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import { listImportRows } from './importRows';

const CATEGORIES = ['refused', 'created', 'updated', 'warning', 'unchanged'];

function ResultNotices({ result, isImported }) {
  const { t } = useTranslation('imports');
  const { createdCount, updatedCount, refusedCount, openingStockCount, ignoredColumns } = result;
  return (
    <>
      {isImported ? (
        <Notice
          tone="green"
          icon="check"
          text={t('importedSummary', { createdCount, updatedCount })}
        />
      ) : (
        <Notice icon="eye-outline" text={t('previewNotice')} />
      )}
      {refusedCount > 0 && <Notice tone="amber" icon="alert-outline" text={t('refusedNotice')} />}
      {openingStockCount > 0 && (
        <Notice
          tone="gray"
          icon="warehouse"
          text={t('openingStock', { count: openingStockCount })}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="gray"
          icon="table-column-remove"
          text={t('ignoredColumns', { names: ignoredColumns.join(', ') })}
        />
      )}
    </>
  );
}

/** Shows what importing `request.file` would do, imports it, and then shows what it did. */
export default function ImportPreview({ request, previewResult, onClose }) {
  const { t } = useTranslation('imports');
  const importing = useImportFile();
  const result = importing.data ?? previewResult;
  const getRowCount = (name) => result[`${name}Count`];
  const categories = CATEGORIES.filter(getRowCount);
  const [category, setCategory] = useState(categories[0]);
  const rows = useMemo(() => listImportRows(result, category), [result, category]);
  const changeCount = Math.max(result.createdCount + result.updatedCount, result.openingStockCount);

  const header = (
    <Column gap="sm">
      <ResultNotices result={result} isImported={importing.isSuccess} />
      <Row wrap>
        {categories.map((name) => (
          <Chip
            key={name}
            label={joinDetails(t(`categories.${name}`), formatQuantity(getRowCount(name)))}
            isSelected={name === category}
            onPress={() => setCategory(name)}
          />
        ))}
      </Row>
      {category !== 'warning' && getRowCount(category) > rows.length && (
        <Text variant="caption" color="textSecondary">
          {t('truncated', { rowCount: rows.length })}
        </Text>
      )}
    </Column>
  );

  const renderRow = ({ item: { rowNumber, label, details } }) => (
    <Card style={styles.row}>
      <Text variant="bodyStrong">{joinDetails(t('row', { rowNumber }), label)}</Text>
      {details.length > 0 && (
        <Text variant="caption" color={category === 'refused' ? 'red' : 'textSecondary'}>
          {details.join('\n')}
        </Text>
      )}
    </Card>
  );

  return (
    <Screen
      title={t(importing.isSuccess ? 'resultTitle' : 'previewTitle')}
      subtitle={request.file.name}
      navigationIcon="close"
      onClose={onClose}
    >
      <FlashList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
      <ActionBar>
        <ErrorNotice error={importing.error} />
        {importing.isSuccess || changeCount === 0 ? (
          <Button
            label={t(importing.isSuccess ? 'actions.done' : 'chooseOtherFile')}
            onPress={onClose}
          />
        ) : (
          <Button
            needsConnection
            label={t('importRows', { count: changeCount })}
            isLoading={importing.isPending}
            onPress={() => importing.mutate(request)}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { marginTop: spacing.sm, paddingVertical: spacing.md, gap: spacing.xs },
});
