/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { Strength, Unit, Vehicle } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { getStrengthTotal } from '../../domain/units/strength';
import { formatVehicles, getUnitName } from '../../domain/units/unit-labels';
import { forceReportMessages } from '../../i18n/force-report-messages';
import type { TableColumn } from '../pdf/pdf-document';

export function listStrengthColumns(language: Language): TableColumn[] {
  return forceReportMessages[language].rankAbbreviations.map((label) => ({
    label,
    widthPercent: 3.6,
    isNumeric: true,
  }));
}

export function listStrengthCells(strength: Strength): number[] {
  return [strength.leaders, strength.subleaders, strength.crew, getStrengthTotal(strength)];
}

/** Each of the non-empty `notes` is a line of small type below `content`. */
export function renderWithNotes(content: ComponentChildren, notes: readonly ComponentChildren[]): VNode {
  return (
    <>
      {content}
      {notes.filter(Boolean).map((note, index) => (
        <div key={index} className="note">
          {note}
        </div>
      ))}
    </>
  );
}

export function renderUnitCell(unit: Unit, extraNote?: string | null): VNode {
  return renderWithNotes(<b>{getUnitName(unit)}</b>, [
    joinTextParts([unit.unit_type, unit.formation, extraNote]),
  ]);
}

export function renderContactCell({ contact_name, contact_phone }: Unit): VNode {
  return (
    <>
      <div>{contact_name}</div>
      <b>{contact_phone}</b>
    </>
  );
}

export function renderVehicleCell(vehicles: readonly Vehicle[], language: Language): ComponentChildren {
  if (vehicles.length === 0) return forceReportMessages[language].onFoot;
  return vehicles.map((vehicle, index) => <div key={index}>{formatVehicles([vehicle])}</div>);
}
