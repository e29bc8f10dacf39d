import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { fontFamilies, radius, spacing, TOUCH_TARGET_SIZE, typography } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import { MAX_LENGTHS } from '../../validation/rules';
import Icon from '../atoms/Icon';
import IconButton from '../atoms/IconButton';
import Row from '../atoms/Row';

/** The header's search field. `search` comes from `useSearch`; `action` is an icon button. */
export default function SearchField({ search, placeholder, action, autoFocus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Row gap="none" style={styles.field}>
      <Icon name="magnify" color="onHeaderSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={search.text}
        onChangeText={search.changeText}
        placeholder={placeholder}
        placeholderTextColor={colors.onHeaderSecondary}
        selectionColor={colors.accent}
        maxLength={MAX_LENGTHS.name}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {Boolean(search.text) && (
        <IconButton
          icon="close"
          size={20}
          color="onHeader"
          label={t('actions.clearSearch')}
          onPress={() => search.changeText('')}
        />
      )}
      {action && <IconButton {...action} size={22} color="onHeader" />}
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: {
      paddingLeft: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.headerField,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: spacing.sm,
      color: colors.onHeader,
      fontFamily: fontFamilies.regular,
      fontSize: typography.body.fontSize,
    },
  });
