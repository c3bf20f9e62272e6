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

export function renderUnitCell(unit: Unit): VNode {
  return (
    <>
      <b>{getUnitName(unit)}</b>
      <div className="note">{joinTextParts([unit.formation, unit.contact_name])}</div>
    </>
  );
}

export function renderVehicleCell(vehicles: readonly Vehicle[], language: Language): ComponentChildren {
  if (vehicles.length === 0) return forceReportMessages[language].onFoot;
  return vehicles.map((vehicle, index) => <div key={index}>{formatVehicles([vehicle])}</div>);
}
