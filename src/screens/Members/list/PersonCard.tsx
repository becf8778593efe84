import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Fill } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/colors';
import { space } from '../../../theme/tokens';

interface Props {
  name: string;
  detail: string;
  detailColor?: ColorName;
  trailing: ReactNode;
  onPress: () => void;
}

export function PersonCard({ name, detail, detailColor, trailing, onPress }: Props) {
  return (
    <Card testID="member-row" onPress={onPress} style={styles.card}>
      <Avatar name={name} />
      <Fill>
        <Text variant="subheading" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color={detailColor} numberOfLines={2}>
          {detail}
        </Text>
      </Fill>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
});
