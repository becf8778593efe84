import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';

export function ProgressCard({ title, message }: { title: string; message?: string }) {
  return (
    <Card style={styles.card}>
      <Text variant="subheading" aria-live="polite">
        {title}
      </Text>
      <View>
        <ProgressBar indeterminate aria-label={title} style={styles.bar} />
      </View>
      {message ? <Text variant="caption">{message}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingVertical: space.lg },
  bar: { borderRadius: radius.pill },
});
