import type { Commands } from '../sync/commands';
import { useSyncEngine } from './useSyncEngine';

export function useCommands(): Commands {
  return useSyncEngine().commands;
}
