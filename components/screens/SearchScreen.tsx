import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {Waiting} from 'components/content/Waiting';
import {LabelledInput} from 'components/form/LabelledInput';
import {SamplePlaces} from 'components/search/SamplePlaces';
import {SearchResults} from 'components/search/SearchResults';
import {SpotResult} from 'components/search/SpotResult';
import {usePlaceSearch} from 'hooks/usePlaceSearch';
import {IS_SAMPLE} from 'network/hosts';
import {retryMessage} from 'wording/failures';
import {SEARCH_HINT} from 'wording/search';

export const SearchScreen = () => {
  const {text, setText, submit, query, spot, inputError, advice, isSearching, result, failure} = usePlaceSearch();
  return (
    <Screen title="Search place">
      <Card>
        <LabelledInput
          label="Place"
          hint={advice ?? SEARCH_HINT}
          error={inputError}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          enterKeyHint="search"
          autoCorrect={false}
          autoComplete="off"
          autoFocus
        />
        {isSearching && <Waiting text="Searching…" />}
        {failure && <Notice isAlert text={failure === 'offline' ? 'Search needs a connection.' : retryMessage(failure)} actionLabel="Retry" onAction={submit} />}
      </Card>
      {spot && <SpotResult spot={spot} />}
      {query !== undefined && result && <SearchResults query={query} result={result} />}
      {IS_SAMPLE && (text === '' || result?.places.length === 0) && <SamplePlaces onPick={setText} />}
    </Screen>
  );
};
