import {useServices} from '~context/ServicesContext';

/** Returns `triggerImpact()`. */
const useHaptics = () => useServices().haptics.triggerImpact;

export default useHaptics;
