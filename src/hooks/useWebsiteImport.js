import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useServices} from '~context/ServicesContext';
import {parseBusinessPage} from '~domain/businessPage/parseBusinessPage';
import {normalizeWebsiteUrl} from '~domain/website';

const useWebsiteImport = () => {
  const {pages, clipboard, logError} = useServices();
  const abortControllerRef = useRef(null);

  useFocusEffect(
    useCallback(() => () => abortControllerRef.current?.abort(), []),
  );

  /**
   * Resolves to `{status: 'loaded', url, draft}`, or to the status 'invalid',
   * 'offline', 'failed' or 'aborted'. Leaving the screen aborts the request.
   */
  const fetchDraft = async text => {
    const url = normalizeWebsiteUrl(text);
    if (url === null) {
      return {status: 'invalid'};
    }
    abortControllerRef.current = new AbortController();
    const {status, html, cause} = await pages.fetchPage(url, {
      signal: abortControllerRef.current.signal,
    });
    if (status === 'failed') {
      logError(cause);
    }
    if (status !== 'loaded') {
      return {status};
    }
    const {tradeId, ...fields} = parseBusinessPage(html, url);
    return {
      status,
      url,
      draft: {...fields, tradeIds: tradeId ? [tradeId] : []},
    };
  };

  const readClipboard = async () =>
    (await clipboard.readText().catch(logError)) ?? '';

  return {fetchDraft, readClipboard};
};

export default useWebsiteImport;
