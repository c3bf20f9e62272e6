import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { GateConfig } from '../../domain/gate/gate-roster';
import type { GateView } from '../../domain/gate/gate-view';
import type { Language } from '../../domain/language';
import { usePreferences } from '../shared/preferences';
import { useStation } from '../station/station-context';
import type { GateStore } from './gate-store';

export const GateContext = createContext<GateStore | null>(null);

export function useGate(): ReturnType<typeof useStation> & {
  view: GateView;
  config: GateConfig;
  language: Language;
} {
  const station = useStation();
  const { language } = usePreferences();
  const store = useContext(GateContext);
  if (!store) throw new Error('useGate requires a GateContext provider');
  return { ...station, language, view: store.getView(station.state), config: store.getConfig() };
}
