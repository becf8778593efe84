import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress: () => void };

interface Props {
  title: string;
  /** `false` entries are skipped, so that items can be conditional. */
  items: readonly (MenuItem | false)[];
}

export function MenuSheet({ title, items, onClose }: Props & { onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.title}
              trailing={null}
              {...item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** The three-dot button of a header, with its sheet of actions. */
export function MenuButton(props: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!props.items.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="menu" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
