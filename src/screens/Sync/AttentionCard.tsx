import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  subject: string;
  /** The sentences that explain what happened. */
  explanation: (string | false | null | undefined)[];
  actions: ReactNode;
  /** Opens the session or member concerned. */
  onOpen?: () => void;
}

/** `children` are the rows of the payments concerned. */
export function AttentionCard({
  icon,
  title,
  subject,
  explanation,
  actions,
  onOpen,
  children,
}: Props) {
  return (
    <RowGroup>
      <ListRow icon={icon} title={title} subtitle={subject} onPress={onOpen} />
      {children}
      <View style={styles.footer}>
        <Text color="secondary">{explanation.filter(Boolean).join(' ')}</Text>
        <Row align="stretch">{actions}</Row>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: space.md, gap: space.md },
});
