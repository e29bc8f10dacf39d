import Column from '../../atoms/Column';
import IconTile from '../../atoms/IconTile';
import Row from '../../atoms/Row';
import Text from '../../atoms/Text';

/** The outcome of the last scan. `children` are its control, such as a stepper. */
export default function ScanResult({ icon = 'check', tone = 'green', title, subtitle, children }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column fill aria-live="polite">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
