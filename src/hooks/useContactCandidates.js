import {useCallback, useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {buildImportCandidates} from '~domain/contacts/importCandidates';
import {selectTradies} from '~redux/selectors/collections';
import useForegroundEffect from './useForegroundEffect';

const LOADING = {status: 'loading', candidates: []};

/** Reads the address book. `status` is 'loading', 'granted', 'limited', 'denied' or 'failed'. */
const useContactCandidates = () => {
  const store = useStore();
  const services = useServices();
  const [result, setResult] = useState(LOADING);

  const loadCandidates = useCallback(async () => {
    try {
      const {access, contacts} = await services.contacts.readContacts();
      const candidates = buildImportCandidates(
        contacts,
        selectTradies(store.getState()),
      );
      setResult({status: access, candidates});
    } catch (error) {
      services.logError(error);
      setResult({status: 'failed', candidates: []});
    }
  }, [services, store]);

  useEffect(() => {
    loadCandidates();
  }, [loadCandidates]);

  // Access may have been widened in system Settings.
  useForegroundEffect(async () => {
    const isRestricted =
      result.status === 'denied' || result.status === 'limited';
    if (
      isRestricted &&
      (await services.contacts.hasAccess().catch(services.logError))
    ) {
      await loadCandidates();
    }
  });

  const retryLoad = () => {
    setResult(LOADING);
    loadCandidates();
  };

  return {...result, retryLoad};
};

export default useContactCandidates;
