import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import Column from '../atoms/Column';
import IconButton from '../atoms/IconButton';
import IconTile from '../atoms/IconTile';
import Row from '../atoms/Row';
import Text from '../atoms/Text';
import { createStyles } from './BottomSheet.styles';
import KeyboardSafeArea from './KeyboardSafeArea';
import Overlay from './Overlay';
import SheetScrollView from './SheetScrollView';

const ENTRY_OFFSET = 80;
const ENTRY_DURATION_MS = 180;

/** A sheet over the screen, open while it is mounted. `footer` stays visible as it scrolls. */
export default function BottomSheet({ title, subtitle, icon, tone, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [offset]);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardSafeArea style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xs }, entryStyle]}
        >
          <Row gap="md" style={styles.header}>
            {icon && <IconTile icon={icon} tone={tone} />}
            <Column fill>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('actions.close')}
              onPress={() => onClose()}
            />
          </Row>
          <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardSafeArea>
    </Overlay>
  );
}
