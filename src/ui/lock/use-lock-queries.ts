import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BiometricsStatus } from '../../core/lock/lock-controller';
import { formatDateTime } from '../../domain/time/format-time';
import { lockMessages } from '../../i18n/lock-messages';
import { useApplication, useLanguage } from '../application';

// No commit invalidates these values, because they are stored outside the database.
const UNCACHED_QUERY_OPTIONS = { staleTime: 0, gcTime: 0 };

export function useBiometricsStatus(): UseQueryResult<BiometricsStatus> {
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['biometrics-status'],
    queryFn: useApplication().lock.getBiometricsStatus,
  });
}

export function useInactiveDatabases(): UseQueryResult<{ fileName: string; title: string }[]> {
  const language = useLanguage();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['inactive-databases'],
    queryFn: useApplication().lock.listInactiveDatabases,
    select: (files) =>
      files.map(({ fileName, createdAt }) => ({
        fileName,
        title: lockMessages[language].recovery.databaseName(formatDateTime(createdAt, language)),
      })),
  });
}
