import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../stores/connectionStore';
import { MAX_LENGTHS } from '../../../validation/rules';
import Button from '../../atoms/Button';
import Card from '../../atoms/Card';
import IconButton from '../../atoms/IconButton';
import ButtonRow from '../../molecules/ButtonRow';
import ErrorNotice from '../../molecules/ErrorNotice';
import ListRow from '../../molecules/ListRow';
import Notice from '../../molecules/Notice';
import Section from '../../molecules/Section';
import DeviceRow from '../devices/DeviceRow';
import ProductRow from '../stock/ProductRow';
import ScanResult from './ScanResult';

function MatchRow({ match: { kind, record }, onPress }) {
  if (kind === 'device') return <DeviceRow showsOwner device={record} onPress={onPress} />;
  if (kind !== 'order') return <ProductRow product={record} onPress={onPress} />;
  return (
    <ListRow
      icon="wrench-outline"
      title={record.number}
      subtitle={record.customerName}
      onPress={onPress}
    />
  );
}

/** A scan that failed, or that has no match or several. */
export default function UnresolvedScan({
  scan: { code, matches, error },
  notFoundTitle,
  createActions,
  onChoose,
  onDismiss,
}) {
  const { t } = useTranslation('scanner');
  const isOffline = useIsOffline();
  if (error) return <ErrorNotice error={error} />;

  const dismissButton = (
    <IconButton icon="close" color="textSecondary" label={t('dismiss')} onPress={onDismiss} />
  );
  if (matches.length > 0) {
    return (
      <>
        <ScanResult
          icon="format-list-bulleted"
          tone="blue"
          title={t('chooseMatch')}
          subtitle={code}
        >
          {dismissButton}
        </ScanResult>
        <Card isList>
          {matches.map((match) => (
            <MatchRow key={match.record.id} match={match} onPress={() => onChoose(match)} />
          ))}
        </Card>
      </>
    );
  }

  function renderCreateAction({ label, onPress }) {
    const handlePress = () => {
      onDismiss();
      onPress(code);
    };
    return (
      <Button
        key={label}
        fill
        isCompact
        variant="tonal"
        icon="plus"
        label={label}
        onPress={handlePress}
      />
    );
  }

  return (
    <>
      <ScanResult icon="help" tone="amber" title={notFoundTitle} subtitle={code}>
        {dismissButton}
      </ScanResult>
      {isOffline && <Notice tone="amber" icon="cloud-off-outline" text={t('onlyDownloaded')} />}
      {code.length <= MAX_LENGTHS.code && (
        <Section isMinor title={t('createNew')}>
          <ButtonRow>{createActions.filter(Boolean).map(renderCreateAction)}</ButtonRow>
        </Section>
      )}
    </>
  );
}
