import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

/** A row of a SettingsSection whose control sits below its label. */
export function ControlRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.controlRow}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controlRow: { paddingVertical: space.md, gap: space.sm },
});
