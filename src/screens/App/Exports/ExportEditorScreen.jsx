import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice } from '../../../components';
import { useForm } from '../../../hooks/common/useForm';
import { useCreateExport } from '../../../hooks/exports/useExports';
import { useCompany } from '../../../stores/sessionStore';
import { ACCOUNT_OPTIONS, exportSchema } from '../../../validation/exports';
import { getDefaultPeriod } from './exportFormats';
import ExportOptionFields from './ExportOptionFields';
import ExportPeriodField from './ExportPeriodField';
import ExportRefusalSheet from './ExportRefusalSheet';

const UNTESTED_FORMATS = ['insert_epp', 'comarch_optima', 'symfonia'];

/** Params: `format`, and the `previousOptions` of that format, whose accounts are reused. */
export default function ExportEditorScreen({ navigation, route }) {
  const { t } = useTranslation('exports');
  const { format, previousOptions } = route.params;
  const company = useCompany();
  const creation = useCreateExport();
  const form = useForm({
    initialValues: {
      period: getDefaultPeriod(company),
      warehouseId: null,
      options: {
        invoiceScope: 'all',
        isReplacement: false,
        ...pick(previousOptions, 'targetDatabaseId', ACCOUNT_OPTIONS),
      },
    },
    validationSchema: exportSchema,
    onSubmit: ({ period, ...values }) =>
      creation.mutateAsync({
        ...values,
        format,
        periodFrom: period.dateFrom,
        periodTo: period.dateTo,
      }),
  });

  return (
    <FormScreen
      needsConnection
      form={form}
      title={t(`formats.${format}.name`)}
      subtitle={t(`formats.${format}.description`)}
      submitLabel={t('generate')}
      onSubmitted={({ id }) => navigation.replace('ExportDetail', { exportId: id })}
    >
      <ExportPeriodField isMonthOnly={format === 'JPK_V7'} />
      <ExportOptionFields
        format={format}
        previousSurplus={creation.error?.details?.previousSurplus}
      />
      {company.isDemo && <Notice icon="flask-outline" text={t('notices.demo')} />}
      <Notice
        tone="gray"
        text={t(UNTESTED_FORMATS.includes(format) ? 'notices.untested' : 'notices.notSubmitted')}
      />
      {creation.error && <ExportRefusalSheet error={creation.error} onClose={creation.reset} />}
    </FormScreen>
  );
}
