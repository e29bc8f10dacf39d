import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorNotice,
  LabeledText,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '../../../components';
import { pickImportFile, useImportPreview } from '../../../hooks/imports/useImports';
import { showError } from '../../../stores/feedbackStore';
import ImportPreview from './ImportPreview';

const ENTITY_TYPES = ['customers', 'devices', 'products'];

export default function ImportScreen() {
  const { t } = useTranslation('imports');
  const [entityType, setEntityType] = useState(ENTITY_TYPES[0]);
  const preview = useImportPreview();

  async function chooseFile() {
    const file = await pickImportFile().catch(showError);
    if (file) preview.mutate({ entityType, file });
  }

  if (preview.data)
    return (
      <ImportPreview
        request={preview.variables}
        previewResult={preview.data}
        onClose={preview.reset}
      />
    );

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <SegmentedControl
          label={t('entityType')}
          options={ENTITY_TYPES.map((value) => ({ value, label: t(`entities.${value}.name`) }))}
          value={entityType}
          onChange={setEntityType}
        />
        <EmptyState icon="file-table-outline" title={t('introTitle')} message={t('introMessage')} />
        <Card>
          <LabeledText
            label={t('requiredColumns')}
            value={t(`entities.${entityType}.requiredColumns`)}
            variant="bodyStrong"
          />
          <Divider />
          <LabeledText
            label={t('optionalColumns')}
            value={t(`entities.${entityType}.optionalColumns`)}
          />
        </Card>
      </ScrollContent>
      <ActionBar>
        <ErrorNotice error={preview.error} />
        <Button
          needsConnection
          icon="folder-open-outline"
          label={t('chooseFile')}
          isLoading={preview.isPending}
          onPress={chooseFile}
        />
      </ActionBar>
    </Screen>
  );
}
