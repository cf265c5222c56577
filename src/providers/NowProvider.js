import {useEffect, useState} from 'react';
import {NowContext} from '~context/NowContext';
import {useServices} from '~context/ServicesContext';
import useForegroundEffect from '~hooks/useForegroundEffect';

const MINUTE_MS = 60_000;

const NowProvider = ({children}) => {
  const {clock} = useServices();
  const [now, setNow] = useState(clock.getNow);

  useForegroundEffect(() => setNow(clock.getNow()));

  // Reminders fall due on whole minutes, so the update is aligned to them.
  useEffect(() => {
    const delay = MINUTE_MS - (now.getTime() % MINUTE_MS);
    const timer = setTimeout(() => setNow(clock.getNow()), delay);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return <NowContext value={now}>{children}</NowContext>;
};

export default NowProvider;
