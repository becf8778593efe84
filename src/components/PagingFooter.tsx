import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { LoadStatus } from './LoadStatus';
import { Notice } from './Notice';
import type { Paging } from '../api/usePaging';

/** Ends a list whose latest entries are cached and whose older entries load on demand. */
export function PagingFooter({ status, retry, showMore }: Paging) {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return <LoadStatus status={status} retry={retry} />;
    case 'offline':
      return <Notice tone="neutral" icon="offline" message={t('common.older.offline')} />;
    case 'failed':
      return (
        <Notice
          icon="warning"
          message={t('common.older.failed')}
          trailing={<Button variant="text" label={t('common.retry')} onPress={retry} />}
        />
      );
    case 'ready':
      if (!showMore) return null;
      return <Button variant="text" label={t('common.showMore')} onPress={showMore} />;
  }
}
