import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function ChartCard({ title, subtitle, trailing, children }: Props) {
  return (
    <Card style={styles.card}>
      <Row wrap>
        <View style={styles.titles}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.lg },
  titles: { flexGrow: 1, flexShrink: 1 },
});
