import { useIsFocused } from '@react-navigation/native';
import kebabCase from 'lodash/kebabCase';
import { useTranslation } from 'react-i18next';

import {
  downloadReportCsv,
  getReport,
  getReportPrintDocument,
  listSettlementOrders,
} from '../../services/api/reports';
import { shareBytes, shareDocumentPdf } from '../../services/documentSharing';
import { useCompany } from '../../stores/sessionStore';
import { useFileAction } from '../common/useFileAction';
import { usePagedList } from '../common/usePagedList';
import { useScreenQuery } from '../common/useScreenQuery';

const REPORT_ENTITIES = ['invoice', 'payable', 'stockDocument', 'order', 'customer', 'user'];

/** Only the visible report is fetched, because each one aggregates its whole `period`. */
export function useReport(reportName, period) {
  return useScreenQuery({
    queryKey: ['report', reportName, period],
    queryFn: () => getReport(reportName, period),
    enabled: useIsFocused(),
    meta: { entities: REPORT_ENTITIES },
  });
}

export function useSettlementOrderList(filters) {
  return usePagedList({
    entity: 'report',
    name: 'settlementOrders',
    filters,
    fetchPage: listSettlementOrders,
    relatedEntities: ['order', 'customer', 'user'],
  });
}

/** Returns a function that shares the report in a `format`, "pdf" or "csv". */
export function useShareReport(reportName, period) {
  const { t } = useTranslation('reports');
  const { isDemo } = useCompany();

  return useFileAction(async (format) => {
    if (format === 'pdf') return shareDocumentPdf(await getReportPrintDocument(reportName, period));

    const fileStem = kebabCase(`${t(`${reportName}.title`)} ${period.dateFrom} ${period.dateTo}`);
    return shareBytes({
      fileName: `${isDemo ? 'TEST-' : ''}${fileStem}.csv`,
      mimeType: 'text/csv',
      bytes: await downloadReportCsv(reportName, period),
    });
  }).mutate;
}
