import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  Card,
  CardList,
  Chip,
  Column,
  ErrorNotice,
  Icon,
  IconTile,
  LineRow,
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

function Remark({ icon, tone, text }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={18} color={tone} />
      <Text fill variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

function ResultCard({ result, isImported }) {
  const { t } = useTranslation('imports');
  const { createdCount, updatedCount, refusedCount, openingStockCount, ignoredColumns } = result;
  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={isImported ? 'check' : 'eye-outline'}
          tone={isImported ? 'green' : 'blue'}
        />
        <Text fill variant="bodyStrong" aria-live="polite">
          {isImported ? t('importedSummary', { createdCount, updatedCount }) : t('previewNotice')}
        </Text>
      </Row>
      {refusedCount > 0 && <Remark tone="amber" icon="alert-outline" text={t('refusedNotice')} />}
      {openingStockCount > 0 && (
        <Remark icon="warehouse" text={t('openingStock', { count: openingStockCount })} />
      )}
      {ignoredColumns.length > 0 && (
        <Remark
          icon="table-column-remove"
          text={t('ignoredColumns', { names: ignoredColumns.join(', ') })}
        />
      )}
    </Card>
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
    <Column gap="sm" style={styles.header}>
      <ResultCard result={result} isImported={importing.isSuccess} />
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

  const renderRow = ({ rowNumber, label, details }) => (
    <LineRow
      title={joinDetails(t('row', { rowNumber }), label)}
      subtitle={details.join('\n')}
      subtitleColor={category === 'refused' ? 'red' : 'textSecondary'}
    />
  );

  return (
    <Screen
      title={t(importing.isSuccess ? 'resultTitle' : 'previewTitle')}
      subtitle={request.file.name}
      navigationIcon="close"
      onClose={onClose}
    >
      <CardList
        isRefreshable={false}
        list={{ items: rows }}
        header={header}
        keyExtractor={(_row, index) => String(index)}
        renderItem={renderRow}
        emptyState={{ icon: 'file-table-outline', title: t('noRows') }}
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

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
