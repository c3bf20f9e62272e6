import Search from 'lucide-react-native/icons/search';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { collectRecords } from '../../core/personal-data/collect-records';
import { searchPersonalData } from '../../core/personal-data/search-personal-data';
import type { PersonalDataSearchResult } from '../../domain/personal-data/personal-data';
import { EMPTY_REVIEW, type CandidateData } from '../../domain/personal-data/record-review';
import { commonMessages } from '../../i18n/common-messages';
import { formatError } from '../../i18n/errors/format-error';
import { personalDataMessages } from '../../i18n/personal-data-messages';
import { useCoreContext, useLanguage, useLongOperation, useRouteState } from '../application';
import { Button, EmptyState, ProgressDialog, Screen, TextField, Tile, useScrollProps } from '../components';
import { RecordReviewScreen } from './record-review-screen';
import { SpellingList } from './spelling-list';

const styles = StyleSheet.create({ intro: { flexGrow: 1 } });

/** Keeps no draft, because that would store the searched name. */
export function PersonalDataScreen(): ReactNode {
  const language = useLanguage();
  const messages = personalDataMessages[language];
  const { database } = useCoreContext();
  const scrollProps = useScrollProps();
  const [name, setName] = useRouteState('name', '');
  const [result, setResult] = useRouteState<PersonalDataSearchResult | null>('result', null);
  const [selectedKeys, setSelectedKeys] = useRouteState<string[]>('selected-keys', []);
  // Going back keeps the review for as long as the spellings stay the same.
  const [candidates, setCandidates] = useRouteState<CandidateData | null>('candidates', null);
  const [review, setReview] = useRouteState('review', EMPTY_REVIEW);
  const [isReviewing, setIsReviewing] = useRouteState('is-reviewing', false);
  const searchOperation = useLongOperation(
    (progress, query: string) => searchPersonalData(database, query, progress),
    {
      onSuccess(searchResult) {
        selectSpellings(searchResult.spellings.filter(({ isProposed }) => isProposed).map(({ key }) => key));
        setResult(searchResult);
      },
      isErrorInline: true,
    },
  );
  const collectOperation = useLongOperation(async (progress, searchResult: PersonalDataSearchResult) => {
    setCandidates(candidates ?? (await collectRecords(database, searchResult, selectedKeys, progress)));
    setIsReviewing(true);
  });

  function selectSpellings(keys: string[]): void {
    setSelectedKeys(keys);
    setCandidates(null);
    setReview(EMPTY_REVIEW);
  }

  function changeName(nextName: string): void {
    setName(nextName);
    setResult(null);
  }

  function searchName(query: string): void {
    changeName(query);
    searchOperation.run(query);
  }

  if (candidates && isReviewing)
    return (
      <RecordReviewScreen
        candidates={candidates}
        review={review}
        onChange={setReview}
        onBack={() => setIsReviewing(false)}
      />
    );
  const footer = result ? (
    <Button
      label={commonMessages[language].continue}
      variant="primary"
      onPress={() => collectOperation.run(result)}
    />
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
        <SpellingList spellings={result.spellings} selectedKeys={selectedKeys} onChange={selectSpellings} />
      ) : (
        <ScrollView {...scrollProps} contentContainerStyle={styles.intro}>
          <EmptyState icon={UserSearch} title={messages.introTitle} message={messages.intro} />
        </ScrollView>
      )}
      <ProgressDialog operation={searchOperation} title={messages.searching} />
      <ProgressDialog operation={collectOperation} title={messages.searching} />
    </Screen>
  );
}
