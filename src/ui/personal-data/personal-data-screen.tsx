import Search from 'lucide-react-native/icons/search';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { searchPersonalData } from '../../core/personal-data/search-personal-data';
import type { PersonalDataSearchResult } from '../../domain/personal-data/personal-data';
import { documentMessages } from '../../i18n/document-messages';
import { formatError } from '../../i18n/errors/format-error';
import { personalDataMessages } from '../../i18n/personal-data-messages';
import { createPersonalDataJob } from '../../reports/personal-data/personal-data-exports';
import { useCoreContext, useLanguage, useLongOperation, useRouteState } from '../application';
import {
  Button,
  Columns,
  EmptyState,
  ProgressDialog,
  Screen,
  TextField,
  Tile,
  useScrollProps,
} from '../components';
import { useStartExport } from '../exports/use-start-export';
import { SearchResultList } from './search-result-list';

const styles = StyleSheet.create({ intro: { flexGrow: 1 } });

/** Keeps no draft, because that would store the searched name. */
export function PersonalDataScreen(): ReactNode {
  const language = useLanguage();
  const messages = personalDataMessages[language];
  const { database } = useCoreContext();
  const startExport = useStartExport();
  const scrollProps = useScrollProps();
  const [name, setName] = useRouteState('name', '');
  const [result, setResult] = useState<PersonalDataSearchResult | null>(null);
  const searchOperation = useLongOperation(
    (progress, query: string) => searchPersonalData(database, query, progress),
    { onSuccess: setResult, isErrorInline: true },
  );

  function changeName(nextName: string): void {
    setName(nextName);
    setResult(null);
  }

  function searchName(query: string): void {
    changeName(query);
    searchOperation.run(query);
  }

  const footer = result ? (
    <Columns>
      <Button
        label={documentMessages[language].exportJson}
        onPress={() => startExport(createPersonalDataJob(result, 'json', language))}
      />
      <Button
        label={documentMessages[language].exportPdf}
        variant="primary"
        onPress={() => startExport(createPersonalDataJob(result, 'pdf', language))}
      />
    </Columns>
  ) : (
    <Button label={messages.search} icon={Search} variant="primary" onPress={() => searchName(name)} />
  );
  return (
    <Screen title={messages.title} isScrollable={false} footer={footer}>
      <Tile>
        <TextField
          label={messages.name}
          value={name}
          onChange={changeName}
          onSubmitEditing={() => searchName(name)}
          autoCapitalize="words"
          returnKeyType="search"
          error={
            searchOperation.error
              ? formatError(searchOperation.error.fields?.name ?? searchOperation.error, language)
              : undefined
          }
        />
      </Tile>
      {result ? (
        <SearchResultList result={result} onSelectName={searchName} />
      ) : (
        <ScrollView {...scrollProps} contentContainerStyle={styles.intro}>
          <EmptyState icon={UserSearch} title={messages.introTitle} message={messages.intro} />
        </ScrollView>
      )}
      <ProgressDialog operation={searchOperation} title={messages.searching} />
    </Screen>
  );
}
