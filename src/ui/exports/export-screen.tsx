import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EXPORT_DEFINITIONS } from './export-definitions';
import { ExportForm } from './export-form';

export function ExportScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const definition = EXPORT_DEFINITIONS.find((candidate) => candidate.kind === kind);
  return definition ? <ExportForm key={kind} definition={definition} /> : <Redirect href="/exports" />;
}
