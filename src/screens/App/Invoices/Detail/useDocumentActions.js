import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { INVOICE_ICONS } from '../../../../constants/invoices';
import { STOCK_DOCUMENT_ICONS } from '../../../../constants/stock';
import {
  useConvertInvoice,
  useCreateInvoiceStockIssue,
  useDeleteInvoice,
  usePrintInvoice,
  useShareInvoicePdf,
} from '../../../../hooks/invoices/useInvoiceActions';
import { confirmDeletion, showError, showSnackbar } from '../../../../stores/feedbackStore';
import { isDraft } from '../../../../utils/invoices';

/** Returns the actions on `invoice` by name. An action that it does not allow is false. */
export function useDocumentActions(invoice, { onBuyerMissing }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const sharing = useShareInvoicePdf(invoice.id);
  const printing = usePrintInvoice(invoice.id);
  const conversion = useConvertInvoice(invoice.id);
  const stockIssue = useCreateInvoiceStockIssue(invoice.id);
  const deletion = useDeleteInvoice(invoice.id);
  const draftCorrection = invoice.relatedDocuments.find(
    (related) => related.correctsId === invoice.id && isDraft(related),
  );

  function openCorrectionEditor() {
    const params = draftCorrection ? { invoiceId: draftCorrection.id } : { correctsId: invoice.id };
    navigation.navigate('InvoiceEditor', params);
  }

  function convertToInvoice() {
    conversion.mutate(undefined, {
      onSuccess: ({ id }) => navigation.navigate('InvoiceEditor', { invoiceId: id }),
      onError: showError,
    });
  }

  function createStockIssue() {
    stockIssue.mutate(undefined, {
      onSuccess: ({ id }) => navigation.navigate('StockDocumentDetail', { stockDocumentId: id }),
      onError: showError,
    });
  }

  async function deleteDraft() {
    const isConfirmed = await confirmDeletion({ title: t('detail.deleteTitle') });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess() {
        showSnackbar(t('detail.deleted'));
        navigation.goBack();
      },
      onError: showError,
    });
  }

  return {
    sharePdf: {
      icon: 'share-variant-outline',
      label: t('detail.sharePdf'),
      disabled: sharing.isPending,
      onPress: () => sharing.mutate(),
    },
    printPdf: { icon: 'printer-outline', label: t('detail.print'), onPress: printing.mutate },
    convertToInvoice: invoice.canConvert && {
      icon: INVOICE_ICONS.invoice.icon,
      label: t('detail.convert'),
      needsConnection: true,
      isLoading: conversion.isPending,
      onPress: invoice.customerId ? convertToInvoice : onBuyerMissing,
    },
    correctInvoice: invoice.canCorrect && {
      icon: INVOICE_ICONS.correction.icon,
      label: t(draftCorrection ? 'detail.continueCorrection' : 'detail.correct'),
      needsConnection: true,
      onPress: openCorrectionEditor,
    },
    createStockIssue: invoice.canCreateStockIssue && {
      icon: STOCK_DOCUMENT_ICONS.WZ.icon,
      label: t('detail.createStockIssue'),
      subtitle: t('detail.createStockIssueHint'),
      needsConnection: true,
      onPress: createStockIssue,
    },
    deleteDraft: isDraft(invoice) && {
      icon: 'trash-can-outline',
      tone: 'red',
      label: t('detail.deleteDraft'),
      needsConnection: true,
      onPress: deleteDraft,
    },
  };
}
