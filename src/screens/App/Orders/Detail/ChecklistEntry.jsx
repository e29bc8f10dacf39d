import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CheckboxIcon,
  Column,
  FieldMessage,
  OutlinedInput,
  Row,
  Text,
  Touchable,
} from '../../../../components';
import { SIGNED_KEYBOARD_TYPE } from '../../../../constants/keyboards';
import { useAutosavedInput } from '../../../../hooks/checklists/useAutosavedInput';
import { showError } from '../../../../stores/feedbackStore';
import { FIELD_HEIGHT, spacing } from '../../../../themes';
import { formatAnswerValue } from '../../../../utils/checklists';
import { formatDecimalInput } from '../../../../utils/formatNumbers';
import { ANSWER_RULES } from '../../../../validation/checklists';

function TickEntry({ entry, isEditable, onSave }) {
  const { label, isChecked } = entry;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={!isEditable}
      onPress={() => onSave({ ...entry, isChecked: !isChecked }).catch(showError)}
    >
      <Row gap="md" style={styles.entry}>
        <CheckboxIcon isChecked={isChecked} disabled={!isEditable} />
        <Text fill>{label}</Text>
      </Row>
    </Touchable>
  );
}

function NumberEntry({ entry, onSave }) {
  const { errorText, ...inputProps } = useAutosavedInput({
    savedText: formatDecimalInput(entry.numberValue),
    rule: ANSWER_RULES.numberValue,
    onSave: (numberValue) => onSave({ ...entry, numberValue }),
  });
  return (
    <Column style={styles.entry}>
      <Row>
        <Text fill>{entry.label}</Text>
        <Column style={styles.numberInput}>
          <OutlinedInput
            {...inputProps}
            isLabelHidden
            label={entry.label}
            hasError={Boolean(errorText)}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            enterKeyHint="done"
            autoCorrect={false}
            selectTextOnFocus
          />
        </Column>
        <Text color="textSecondary" style={styles.unit}>
          {entry.unit}
        </Text>
      </Row>
      <FieldMessage errorText={errorText} />
    </Column>
  );
}

function TextEntry({ entry, onSave }) {
  const inputProps = useAutosavedInput({
    savedText: entry.textValue ?? '',
    rule: ANSWER_RULES.textValue,
    onSave: (textValue) => onSave({ ...entry, textValue }),
  });
  return (
    <Column gap="sm" style={[styles.entry, styles.textEntry]}>
      <Text>{entry.label}</Text>
      <OutlinedInput {...inputProps} isLabelHidden multiline label={entry.label} />
    </Column>
  );
}

function ReadOnlyEntry({ entry }) {
  const { t } = useTranslation('checklists');
  const valueText = formatAnswerValue(entry);
  return (
    <Column style={styles.entry}>
      <Text variant="caption" color="textSecondary">
        {entry.label}
      </Text>
      <Text selectable color={valueText ? 'text' : 'textSecondary'}>
        {valueText ?? t('notAnswered')}
      </Text>
    </Column>
  );
}

/** One item with its answer. A change calls `onSave` with the changed `entry`. */
export default function ChecklistEntry({ entry, isEditable, onSave }) {
  if (entry.type === 'tick')
    return <TickEntry entry={entry} isEditable={isEditable} onSave={onSave} />;
  if (!isEditable) return <ReadOnlyEntry entry={entry} />;
  const InputEntry = entry.type === 'number' ? NumberEntry : TextEntry;
  return <InputEntry entry={entry} onSave={onSave} />;
}

const styles = StyleSheet.create({
  entry: { minHeight: FIELD_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  textEntry: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  numberInput: { width: 104 },
  unit: { minWidth: 32, maxWidth: 72 },
});
