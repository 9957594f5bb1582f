import {skipToken, useQuery} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';

import {useAfterPause} from 'hooks/useAfterPause';
import {searchPlaces} from 'network/geocoding';
import {kindOfFailure} from 'types/failure';
import {readSearchText} from 'wording/search';

const TYPING_PAUSE_MS = 350;

/** Results belong to the query that asked for them, so a late reply to an older one never shows. */
export const usePlaceSearch = () => {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const [settledText, setSettledText] = useState('');
  useAfterPause(text, TYPING_PAUSE_MS, setSettledText);
  const {query, spot, message, isUnfinished} = useMemo(() => readSearchText(settledText), [settledText]);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['places', query],
    queryFn: query === undefined ? skipToken : ({signal}) => searchPlaces(query, signal),
  });

  const isRetry = error !== null && text === settledText;
  const submit = useCallback(() => {
    setSubmittedText(text);
    setSettledText(text);
    if (isRetry) {
      void refetch();
    }
  }, [text, isRetry, refetch]);

  // A text that is only not finished is no mistake until it is submitted.
  const isMistake = settledText === submittedText || !isUnfinished;
  return {
    text,
    setText,
    submit,
    query,
    spot,
    inputError: isMistake ? message : undefined,
    advice: settledText.trim() === '' ? undefined : message,
    isSearching: isFetching,
    result: data,
    failure: error && !isFetching ? kindOfFailure(error) : null,
  };
};
