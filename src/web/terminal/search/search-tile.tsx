/** @jsxImportSource preact */
import { Camera, X } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useId, useRef, useState } from 'preact/hooks';
import { GATE_FILTERS, type GateFilter } from '../../../domain/gate/search-gate-units';
import { commonMessages } from '../../../i18n/common-messages';
import { gateMessages } from '../../../i18n/gate-messages';
import { scanMessages } from '../../../i18n/scan-messages';
import { Banner } from '../../shared/banner';
import { FieldError, VERBATIM_INPUT_PROPS } from '../../shared/text-field';
import { useGate } from '../use-gate';
import { readQrPhoto } from './read-qr-photo';
import { isSheetText, type GateSearch } from './use-gate-search';
import { useScannerRedirect } from './use-scanner-redirect';

function FilterChips({ search: { filter, setFilter } }: { search: GateSearch }): ComponentChildren {
  const { view, language } = useGate();
  return (
    <div className="chips">
      {(Object.keys(GATE_FILTERS) as GateFilter[]).map((name) => {
        const unitCount = view.units.filter(GATE_FILTERS[name]).length;
        return (
          (unitCount > 0 || name === filter) && (
            <button
              key={name}
              aria-pressed={name === filter}
              onClick={() => setFilter(name === filter ? null : name)}
            >
              {`${gateMessages[language].filters[name]} ${unitCount}`}
            </button>
          )
        );
      })}
    </div>
  );
}

export function SearchTile({ search }: { search: GateSearch }): ComponentChildren {
  const { language } = useGate();
  const messages = gateMessages[language];
  const { inputRef, query, scan, setQuery, readSheetText } = search;
  const inputId = useId();
  const photoInputRef = useRef<HTMLInputElement>(null);
  const [photoStatus, setPhotoStatus] = useState<'readingPhoto' | 'photoUnreadable' | null>(null);
  useScannerRedirect(search);

  function handleInput({ target, data }: InputEvent): void {
    const { value } = target as HTMLInputElement;
    setPhotoStatus(null);
    // An on-screen keyboard inserts the clipboard without a paste event.
    if (data?.includes('/#')) readSheetText(value);
    else setQuery(value);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const { value } = event.target as HTMLInputElement;
    if (event.key === 'Escape') setQuery('');
    // A scanner ends its text with one of these keys.
    if (!['Enter', 'Tab'].includes(event.key) || !isSheetText(value)) return;
    event.preventDefault();
    readSheetText(value);
  }

  async function readPhoto(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    setPhotoStatus('readingPhoto');
    const text = await readQrPhoto(file).catch(() => '');
    input.value = '';
    setPhotoStatus(text ? null : 'photoUnreadable');
    if (text) readSheetText(text);
  }

  return (
    <div className="tile fields" role="search">
      <div className="field">
        <label className="caption" htmlFor={inputId}>
          {messages.search}
        </label>
        <div className="row search-row">
          <input
            ref={inputRef}
            id={inputId}
            type="text"
            enterKeyHint="search"
            {...VERBATIM_INPUT_PROPS}
            placeholder={messages.searchPlaceholder}
            value={query}
            onInput={handleInput}
            onKeyDown={handleKeyDown}
          />
          {query ? (
            <button aria-label={commonMessages[language].clearSearch} onClick={search.startNextSearch}>
              <X />
            </button>
          ) : (
            <button aria-label={messages.readPhoto} onClick={() => photoInputRef.current?.click()}>
              <Camera />
            </button>
          )}
        </div>
      </div>
      <input
        ref={photoInputRef}
        type="file"
        accept="image/*"
        hidden
        onChange={(event) => void readPhoto(event.currentTarget)}
      />
      <FieldError error={scan.error ?? undefined} />
      {photoStatus && (
        <Banner tone={photoStatus === 'readingPhoto' ? 'neutral' : 'warning'} title={messages[photoStatus]} />
      )}
      {scan.receivedParts.length > 0 && (
        <Banner
          tone="selected"
          title={scanMessages[language].progress(
            scan.receivedParts.filter(Boolean).length,
            scan.receivedParts.length,
          )}
        />
      )}
      {search.report && <Banner tone="neutral" title={messages.sheetOfPresentUnit} />}
      {!query && <FilterChips search={search} />}
    </div>
  );
}
