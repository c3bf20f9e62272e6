import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Language } from '../../domain/language';
import { usePreferences } from '../shared/preferences';
import { useStation } from '../station/station-context';
import type { DeskStore } from './desk-store';

export const DeskContext = createContext<DeskStore | null>(null);

export function useDesk(): ReturnType<typeof useStation> & {
  store: DeskStore;
  language: Language;
  isReadOnly: boolean;
} {
  const station = useStation();
  const { language } = usePreferences();
  const store = useContext(DeskContext);
  if (!store) throw new Error('useDesk requires a DeskContext provider');
  return { ...station, store, language, isReadOnly: station.state.deployment?.status !== 'active' };
}
