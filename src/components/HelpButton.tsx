import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  tips: readonly { icon: IconName; title: string; text: string }[];
}

export function HelpButton({ title, tips }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton icon="help" label={t('common.help')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <View>
            {tips.map((tip) => (
              <ListRow key={tip.title} icon={tip.icon} title={tip.title} subtitle={tip.text} />
            ))}
          </View>
          <Button variant="tonal" label={t('common.gotIt')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
