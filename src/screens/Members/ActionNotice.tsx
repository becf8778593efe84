import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { space } from '../../theme/tokens';

interface Props extends Pick<ComponentProps<typeof Notice>, 'message' | 'tone' | 'icon'> {
  action: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>;
}

/** A notice with a text button, whose touch target replaces most of the vertical padding. */
export function ActionNotice({ action, ...noticeProps }: Props) {
  return (
    <Notice
      {...noticeProps}
      style={styles.notice}
      trailing={<Button variant="text" {...action} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: space.xs, paddingRight: space.xs },
});
