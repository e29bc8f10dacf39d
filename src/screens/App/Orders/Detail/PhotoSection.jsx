import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  ButtonRow,
  Card,
  Icon,
  Row,
  SyncMark,
  Text,
  Touchable,
} from '../../../../components';
import { useAddPhotos } from '../../../../hooks/orders/useAddPhotos';
import { usePhotoSource } from '../../../../hooks/orders/usePhotoSource';
import { radius, spacing } from '../../../../themes';
import { useStyles } from '../../../../themes/useStyles';
import { useImageStatus } from './useImageStatus';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' };

function Thumbnail({ orderId, photo, label, onPress }) {
  const styles = useStyles(createStyles);
  const source = usePhotoSource({ orderId, photo, size: 'thumbnail' });
  const { error, imageProps } = useImageStatus(source);
  return (
    <View style={styles.cell}>
      <Touchable aria-label={label} onPress={onPress} style={styles.thumbnail}>
        <Icon name={error ? 'image-off-outline' : 'image-outline'} size={28} />
        {!error && (
          <Image {...imageProps} source={source} alt={label} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
      {photo.syncState && (
        <View style={styles.syncMark}>
          <SyncMark syncState={photo.syncState} />
        </View>
      )}
    </View>
  );
}

/** The photos of one `stage`: "before" or "after". */
export default function PhotoSection({ order, stage, onView }) {
  const { t } = useTranslation('orders');
  const styles = useStyles(createStyles);
  const addition = useAddPhotos(order, stage);
  const photos = order.photos.filter((photo) => photo.stage === stage);
  const title = t(`photos.${stage}`);

  return (
    <Card style={styles.card}>
      <Row>
        <Text fill role="heading" variant="heading">
          {title}
        </Text>
        {photos.length > 0 && <Badge label={t('photos.count', { count: photos.length })} />}
      </Row>
      {photos.length === 0 ? (
        <Text variant="caption" color="textSecondary">
          {t(order.canEdit ? `photos.hints.${stage}` : 'photos.empty')}
        </Text>
      ) : (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              orderId={order.id}
              photo={photo}
              label={t('photos.label', { title, number: index + 1 })}
              onPress={() => onView(photo.id)}
            />
          ))}
        </View>
      )}
      {order.canEdit && (
        <ButtonRow role="group" aria-label={title}>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              fill
              isCompact
              variant="tonal"
              icon={icon}
              label={t(`photos.sources.${source}`)}
              isLoading={addition.isPending && addition.variables === source}
              onPress={() => addition.mutate(source)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%', padding: spacing.xs },
    thumbnail: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.input,
      backgroundColor: colors.surfaceVariant,
    },
    syncMark: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      padding: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
  });
