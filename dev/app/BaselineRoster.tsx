import range from 'lodash/range';
import { useState } from 'react';
import { FlatList, Pressable, StyleSheet, Text } from 'react-native';

const ROW_INDEXES = range(200);

function BaselineRow({ index }: { index: number }) {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={styles.row}
    >
      <Text>{`Row ${index}: ${isChecked ? 'paid' : 'blank'}`}</Text>
    </Pressable>
  );
}

/** The check-in benchmark's baseline: a bare list whose rows toggle their own state. */
export function BaselineRoster() {
  return (
    <FlatList
      data={ROW_INDEXES}
      keyExtractor={String}
      windowSize={3}
      renderItem={({ item }) => <BaselineRow index={item} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { height: 76, justifyContent: 'center' },
});
