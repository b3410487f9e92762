import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { KeyCommand } from '../platform/KeyCommands';
import { usePlatform } from './usePlatform';

/** Passes key commands to `handleCommand` while the screen is focused. It returns true to take one. */
export function useKeyCommands(handleCommand: (command: KeyCommand) => boolean) {
  const { keyCommands } = usePlatform();
  const isFocused = useIsFocused();
  const onCommand = useEffectEvent((command: KeyCommand) => isFocused && handleCommand(command));

  useEffect(() => keyCommands.onCommand((command) => onCommand(command)), [keyCommands]);
}
