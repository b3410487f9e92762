import { useEffect } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { AppProps } from '../../src/App';
import { WebApp } from '../web/WebApp';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface PopoverAppProps extends AppProps {
  /** Called once the first screen has mounted and can take key commands. */
  onReady: () => void;
}

export function PopoverApp({ onReady, ...appProps }: PopoverAppProps) {
  useEffect(() => onReady(), [onReady]);

  // With the insets known, the screens mount in the first commit, before the effect above runs.
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <WebApp {...appProps} />
    </SafeAreaInsetsContext>
  );
}
