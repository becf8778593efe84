import { Pressable } from 'react-native';
import { Touchable, type TouchableProps } from '../../components/Touchable';

/** A Touchable that keeps its contrast when disabled, because its text must still be read. */
export function LegibleTouchable(props: TouchableProps) {
  return props.disabled ? <Pressable role="button" {...props} /> : <Touchable {...props} />;
}
