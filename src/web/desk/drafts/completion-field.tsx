/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useId, useState } from 'preact/hooks';
import { logbookMessages } from '../../../i18n/logbook-messages';
import { useMessages } from '../../shared/preferences';
import {
  FieldError,
  focusNextInput,
  VERBATIM_INPUT_PROPS,
  type TextFieldProps,
} from '../../shared/text-field';

interface CompletionFieldProps extends Pick<
  TextFieldProps,
  'label' | 'name' | 'value' | 'onChange' | 'error'
> {
  listOptions: (text: string) => string[];
}

interface Popup {
  typedText: string;
  options: string[];
}

/**
 * An option is selected only by an arrow key or a click, because a valid input ("Florian 1/4") can be the prefix of an
 * option ("Florian 1/44").
 */
export function CompletionField({
  label,
  name,
  value,
  onChange,
  error,
  listOptions,
}: CompletionFieldProps): ComponentChildren {
  const id = useId();
  const messages = useMessages(logbookMessages);
  const [popup, setPopup] = useState<Popup | null>(null);
  const options = popup?.options ?? [];
  const selectedIndex = options.indexOf(value);

  function openPopup(typedText: string): Popup {
    const openedPopup = { typedText, options: listOptions(typedText) };
    setPopup(openedPopup);
    return openedPopup;
  }

  function handleInput(text: string): void {
    onChange(text);
    openPopup(text);
  }

  function closePopup(text: string): void {
    onChange(text);
    setPopup(null);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && popup) return closePopup(popup.typedText);
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (!step) return focusNextInput(event);
    event.preventDefault();
    const { typedText, options: currentOptions } = popup ?? openPopup(value);
    const texts = [typedText, ...currentOptions];
    onChange(texts.at((texts.indexOf(value) + step) % texts.length) ?? typedText);
  }

  return (
    <div className="field completion">
      <label className="caption" htmlFor={id}>
        {label}
      </label>
      <input
        {...VERBATIM_INPUT_PROPS}
        id={id}
        name={name}
        type="text"
        role="combobox"
        value={value}
        aria-autocomplete="list"
        aria-expanded={options.length > 0}
        aria-controls={`${id}-options`}
        aria-activedescendant={selectedIndex < 0 ? undefined : `${id}-${selectedIndex}`}
        aria-invalid={error !== undefined}
        aria-describedby={error && `${id}-description`}
        onInput={(event) => handleInput(event.currentTarget.value)}
        onClick={() => openPopup(value)}
        onBlur={() => setPopup(null)}
        onKeyDown={handleKeyDown}
      />
      <ul
        id={`${id}-options`}
        role="listbox"
        aria-label={messages.suggestions(label)}
        hidden={options.length === 0}
        // Keeps the focus in the input, whose blur would close the list before the click.
        onMouseDown={(event) => event.preventDefault()}
      >
        {options.map((option, index) => (
          <li
            key={option}
            id={`${id}-${index}`}
            role="option"
            className={index === selectedIndex ? 'selected' : ''}
            aria-selected={index === selectedIndex}
            onClick={() => closePopup(option)}
          >
            {option}
          </li>
        ))}
      </ul>
      <FieldError id={`${id}-description`} error={error} />
    </div>
  );
}
