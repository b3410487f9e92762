import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { ensureStorageLoaded } from '../../redux/thunks/storageThunks';
import { ErrorScreen } from './ErrorScreen';
import { LoadingScreen } from './LoadingScreen';

/** Renders `children` once storage is loaded, so that a failed read never looks like no data. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => state.storage.loadStatus);
  if (loadStatus === 'loading') return <LoadingScreen />;
  if (loadStatus === 'loaded') return children;
  return <ErrorScreen cause={loadStatus} onRetry={() => void dispatch(ensureStorageLoaded())} />;
}
