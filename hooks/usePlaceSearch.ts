import {skipToken, useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {useAfterPause} from 'hooks/useAfterPause';
import {searchPlaces} from 'network/geocoding';
import {kindOfFailure} from 'types/failure';
import {querySchema} from 'wording/inputs';

const TYPING_PAUSE_MS = 350;

/** Results belong to the query that asked for them, so a late reply to an older one never shows. */
export const usePlaceSearch = () => {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [settledText, setSettledText] = useState('');
  useAfterPause(text, TYPING_PAUSE_MS, setSettledText);
  const {data: query, error: invalid} = querySchema.safeParse(settledText);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['places', query],
    queryFn: query === undefined ? skipToken : ({signal}) => searchPlaces(query, signal),
  });

  const isRetry = error !== null && text === settledText;
  const submit = useCallback(() => {
    setHasSubmitted(true);
    setSettledText(text);
    if (isRetry) {
      void refetch();
    }
  }, [text, isRetry, refetch]);

  return {
    text,
    setText,
    submit,
    query,
    inputError: settledText.trim() !== '' || hasSubmitted ? invalid?.issues[0]?.message : undefined,
    isSearching: isFetching,
    result: data,
    failure: error && !isFetching ? kindOfFailure(error) : null,
  };
};
