import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface Props<Topic extends string> {
  title: string;
  /** The topics to show, in order, each with its icon. */
  topics: Partial<Record<Topic, IconName>>;
  texts: Record<NoInfer<Topic>, { title: string; text: string }>;
}

export function HelpButton<Topic extends string>({ title, topics, texts }: Props<Topic>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton icon="help" label={t('common.help')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <View>
            {(Object.keys(topics) as Topic[]).map((topic) => (
              <ListRow
                key={topic}
                icon={topics[topic]}
                title={texts[topic].title}
                subtitle={texts[topic].text}
              />
            ))}
          </View>
          <Button variant="tonal" label={t('common.gotIt')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
