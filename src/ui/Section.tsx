import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from './Card';
import { Text } from './Text';
import { SPACING } from './tokens';

interface SectionHeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

interface SectionProps extends Partial<SectionHeaderProps> {
  footer?: string;
  /** Holds free content in a padded card instead of rows with dividers. */
  isPadded?: boolean;
  children: ReactNode;
}

/** A card of rows with an optional title above it and an optional explanation below it. */
export function Section({
  title,
  accessory,
  footer,
  isPadded = false,
  children,
}: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} accessory={accessory} />}
      <Card isPadded={isPadded}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && !isPadded && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: SPACING.xs },
});
