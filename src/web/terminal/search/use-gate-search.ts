import type { RefObject } from 'preact';
import { useMemo, useRef, useState } from 'preact/hooks';
import { getGateAction, type GateTarget } from '../../../domain/gate/gate-actions';
import type { GateUnit } from '../../../domain/gate/gate-roster';
import type { GateView } from '../../../domain/gate/gate-view';
import { listGateTargets, searchGateUnits, type GateFilter } from '../../../domain/gate/search-gate-units';
import type { EebReport } from '../../../domain/scanning/eeb-report';
import { addScannedText, INITIAL_SCAN_STATE, type ScanState } from '../../../domain/scanning/scan-state';
import { toScannedUnit } from '../../../domain/scanning/scanned-unit';
import { useGate } from '../use-gate';

export interface GateSearch {
  inputRef: RefObject<HTMLInputElement | null>;
  query: string;
  filter: GateFilter | null;
  scan: ScanState;
  /** The scanned sheet whose present units are the results. */
  report: EebReport | null;
  /** Null while nothing is searched. */
  targets: GateTarget[] | null;
  setQuery: (query: string) => void;
  setFilter: (filter: GateFilter | null) => void;
  readSheetText: (text: string) => void;
  /** Clears `query` and `report`, and keeps `filter` for its remaining units. */
  startNextSearch: () => void;
  closeResults: () => void;
}

const EMPTY_CRITERIA: Pick<GateSearch, 'query' | 'filter' | 'report'> = {
  query: '',
  filter: null,
  report: null,
};

/** Also true for a link that a scanner typed in another keyboard layout. */
export function isSheetText(text: string): boolean {
  return /https?\S{3}/i.test(text);
}

function findPresentUnits(view: GateView, report: EebReport): GateUnit[] {
  return view
    .listMatches(toScannedUnit(report))
    .filter(({ unit, verdict }) => verdict === 'match' && getGateAction(unit) !== 'checkIn')
    .map(({ unit }) => unit);
}

/** `onArrivalSheet` receives a sheet that matches no present unit. */
export function useGateSearch(onArrivalSheet: (report: EebReport) => void): GateSearch {
  const { view } = useGate();
  const inputRef = useRef<HTMLInputElement>(null);
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [scan, setScan] = useState(INITIAL_SCAN_STATE);
  const targets = useMemo(() => {
    const { query, filter, report } = criteria;
    if (report) return listGateTargets(view, findPresentUnits(view, report));
    const isSearching = filter !== null || (query.trim() !== '' && !isSheetText(query));
    return isSearching ? listGateTargets(view, searchGateUnits(view, query, filter)) : null;
  }, [view, criteria]);

  function replaceCriteria(values: Partial<typeof EMPTY_CRITERIA>): void {
    setCriteria({ ...EMPTY_CRITERIA, ...values });
    if (scan.error) setScan({ ...scan, error: null });
  }

  return {
    ...criteria,
    inputRef,
    scan,
    targets,
    setQuery: (query) => replaceCriteria({ query }),
    setFilter: (filter) => replaceCriteria({ filter }),
    closeResults: () => setCriteria(EMPTY_CRITERIA),
    startNextSearch() {
      replaceCriteria({ filter: criteria.filter });
      if (criteria.query) inputRef.current?.focus();
    },
    readSheetText(text) {
      const { report, ...nextScan } = addScannedText(scan, text);
      const isPresent = report !== null && findPresentUnits(view, report).length > 0;
      setScan({ ...nextScan, report: null });
      setCriteria({ ...EMPTY_CRITERIA, report: isPresent ? report : null });
      if (report && !isPresent) onArrivalSheet(report);
    },
  };
}
