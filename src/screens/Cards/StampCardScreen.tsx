import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { HelpButton } from '../../components/HelpButton';
import { IconButton } from '../../components/IconButton';
import { LoadStatus } from '../../components/LoadStatus';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsOwner, useRecords } from '../../store/hooks';
import { useLoadedRecords } from '../../sync/useLoadedRecords';
import type { ScreenProps } from '../routes';
import { CardActivity } from './activity/CardActivity';
import { CardCorrections } from './corrections/CardCorrections';
import { CardFace } from './face/CardFace';
import { useCardText } from './useCardText';
import { useMemberName } from './useMemberName';

const HELP_TOPICS = {
  activity: 'history',
  order: 'expiry',
  refund: 'undo',
  legacy: 'stampCard',
} as const;

/** Loads a card that is not cached. It stays mounted only if the server has no such card. */
function MissingCard({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const load = useLoadedRecords(`/cards/${cardId}`);
  if (load.status !== 'ready') return <LoadStatus {...load} />;
  return (
    <EmptyView
      icon="stampCard"
      title={t('cards.deleted.title')}
      message={t('cards.deleted.message')}
    />
  );
}

export function StampCardScreen({ navigation, route }: ScreenProps<'StampCard'>) {
  const { cardId } = route.params;
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { describeOrigin } = useCardText();
  const card = useRecords((records) => records.get('stampCards', cardId));
  const memberName = useMemberName(card?.memberId ?? null);

  return (
    <Screen
      title={t('cards.title')}
      subtitle={memberName}
      actions={
        <>
          {card && (
            <IconButton
              icon="member"
              label={t('cards.openProfile')}
              onPress={() =>
                navigation.navigate('MemberProfile', { memberId: card.memberId }, { pop: true })
              }
            />
          )}
          <HelpButton
            title={t('cards.help.title')}
            topics={HELP_TOPICS}
            texts={t('cards.help', { returnObjects: true })}
          />
        </>
      }
    >
      {card ? (
        <ScrollContent>
          <CardFace card={card} subtitle={describeOrigin(card)} />
          {isOwner && card.voidedAt === null && <CardCorrections card={card} />}
          <CardActivity card={card} />
        </ScrollContent>
      ) : (
        <MissingCard cardId={cardId} />
      )}
    </Screen>
  );
}
