import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card, Icon, ListRow } from '../../../../components';
import { CHECKLIST_ICON } from '../../../../constants/checklists';
import { useChecklistEntries } from '../../../../hooks/checklists/useChecklistEntries';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { getThemeColor } from '../../../../themes';
import { isAnswered } from '../../../../utils/checklists';
import { canEditFields } from '../../../../utils/orders';
import ChecklistEntry from './ChecklistEntry';

function ProgressLine({ fraction, color }) {
  const backgroundColor = getThemeColor(useTheme(), color);
  return <View style={[styles.progress, { width: `${fraction * 100}%`, backgroundColor }]} />;
}

/** The checklist of the order's device. On a repair it starts collapsed until it has an answer. */
export default function ChecklistSection({ order }) {
  const { t } = useTranslation('checklists');
  const entries = useChecklistEntries(order);
  const { saveChecklistAnswer } = useOrderWrites(order);
  const answeredCount = entries.filter(isAnswered).length;
  const [isExpanded, setIsExpanded] = useState(order.isInspection || answeredCount > 0);
  if (entries.length === 0) return null;

  const tone = answeredCount === entries.length ? 'green' : undefined;
  return (
    <Card isList>
      <View>
        <ListRow
          icon={CHECKLIST_ICON}
          tone={tone}
          title={t('checklist')}
          subtitle={t('progress', { answeredCount, itemCount: entries.length })}
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <ProgressLine fraction={answeredCount / entries.length} color={tone ?? 'primary'} />
      </View>
      {isExpanded &&
        entries.map((entry) => (
          <ChecklistEntry
            key={`${entry.type}:${entry.label}`}
            entry={entry}
            isEditable={canEditFields(order)}
            onSave={saveChecklistAnswer}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { height: 3 } });
