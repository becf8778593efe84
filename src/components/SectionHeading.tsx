import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, detail, trailing }: Props) {
  const { colors } = useTheme();
  return (
    <Row style={styles.heading}>
      <View style={[styles.marker, { backgroundColor: colors.accentText }]} />
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
  marker: { width: 4, height: 16, borderRadius: radius.pill },
  title: { flex: 1 },
});
