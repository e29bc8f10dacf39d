import { useScanLookup } from '../../../hooks/scanner/useScanLookup';
import Scanner from './Scanner';
import UnresolvedScan from './UnresolvedScan';

/**
 * A `Scanner` that resolves each code to a record of `kinds` and calls `onMatch({ kind, record })`.
 * An unknown code offers `createActions`: `{ label, onPress(code) }` or false.
 */
export default function RecordScanner({
  kinds,
  isContinuous,
  filterMatch,
  notFoundTitle,
  createActions,
  onMatch,
  children,
  ...scannerProps
}) {
  const { unresolvedScan, isPending, lookUpCode, chooseMatch, dismissScan } = useScanLookup({
    kinds,
    isContinuous,
    filterMatch,
    onMatch,
  });
  const isChoosing = unresolvedScan?.matches?.length > 1;

  return (
    <Scanner
      {...scannerProps}
      isPaused={isChoosing || (isPending && !isContinuous)}
      isLoading={isPending}
      onCode={lookUpCode}
    >
      {unresolvedScan ? (
        <UnresolvedScan
          scan={unresolvedScan}
          notFoundTitle={notFoundTitle}
          createActions={createActions}
          onChoose={chooseMatch}
          onDismiss={dismissScan}
        />
      ) : (
        children
      )}
    </Scanner>
  );
}
