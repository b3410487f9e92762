import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { unreadableNoticeDismissed } from '../redux/slices/storageSlice';
import { retryFailedWrite } from '../redux/thunks/storageThunks';
import { Notice } from './Notice';

export function StorageNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hasFailedWrite, unreadableCount } = useAppSelector((state) => state.storage);
  return (
    <>
      {hasFailedWrite && (
        <Notice
          message={t('storage.writeFailed')}
          actionLabel={t('common.retry')}
          onAction={() => void dispatch(retryFailedWrite())}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          message={t('storage.unreadable', { count: unreadableCount })}
          actionLabel={t('common.ok')}
          onAction={() => dispatch(unreadableNoticeDismissed())}
        />
      )}
    </>
  );
}
