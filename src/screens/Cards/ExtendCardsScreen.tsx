import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  extensionFieldsSchema,
  type ExtensionRequest,
  type ExtensionResponse,
} from '../../../domain/api/cards';
import { useQueryStatus } from '../../api/useQueryStatus';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormContent } from '../../components/form/FormContent';
import { IntegerField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { LoadStatus } from '../../components/LoadStatus';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/SnackbarProvider';
import { createId } from '../../device/createId';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { useAppDispatch } from '../../store/hooks';
import { runCommand } from '../../sync/onlineActions';
import type { ScreenProps } from '../routes';
import { useCardExtensionQuery } from './cardsApi';
import { ExtensionPreviewList } from './corrections/ExtensionPreviewList';

const DEFAULT_DAY_COUNT = 7;

export function ExtendCardsScreen({ navigation, route }: ScreenProps<'ExtendCards'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const runWhenOnline = useOnlineGuard();
  const { runAction, isRunning } = useAsyncAction();
  // Every attempt from this screen shares one id, so a retry after a lost response applies once.
  const [requestId] = useState(createId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(extensionFieldsSchema),
    defaultValues: {
      dayCount: route.params.dayCount ?? DEFAULT_DAY_COUNT,
      expiredSince: route.params.expiredSince ?? null,
      note: t('cards.extendAll.defaultReason'),
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const [dayCount, expiredSince] = useWatch({ control, name: ['dayCount', 'expiredSince'] });
  const query = useCardExtensionQuery({ expiredSince: expiredSince ?? undefined });
  const previewStatus = useQueryStatus(query);
  const isOffline = previewStatus.status === 'offline';
  const preview = query.currentData;
  const previewDayCount = extensionFieldsSchema.shape.dayCount.safeParse(dayCount).data ?? 0;

  const extendCards = handleSubmit(async (fields) => {
    const body: ExtensionRequest = { id: requestId, ...fields };
    const { isRepeat } = await dispatch(
      runCommand<ExtensionResponse>({ method: 'POST', path: '/cards/extension', body }),
    );
    showSnackbar({
      message: isRepeat
        ? t('cards.extendAll.alreadyDone')
        : t('cards.extendAll.done', { count: fields.dayCount }),
    });
    if (navigation.isFocused()) leaveScreen();
  });

  return (
    <Screen
      title={t('cards.extendAll.title')}
      subtitle={t('cards.extendAll.summary')}
      footer={
        <Button
          fill
          label={t('cards.extendAll.save')}
          loading={isRunning}
          disabled={!preview?.cardCount}
          onPress={() => runWhenOnline(() => runAction(extendCards))}
        />
      }
    >
      <FormContent>
        {isOffline && (
          <Notice tone="neutral" icon="offline" message={t('cards.extendAll.offline')} />
        )}
        <IntegerField control={control} name="dayCount" label={t('cards.extendAll.dayCount')} />
        <TextField control={control} name="note" label={t('cards.field.reason')} />
        <DateTimeField
          control={control}
          name="expiredSince"
          mode="date"
          label={t('cards.extendAll.expiredSince')}
          emptyText={t('cards.extendAll.onlyInUse')}
          hint={t('cards.extendAll.expiredSinceHint')}
        />
        {!isOffline && <LoadStatus {...previewStatus} />}
        {preview && <ExtensionPreviewList {...preview} dayCount={previewDayCount} />}
      </FormContent>
    </Screen>
  );
}
