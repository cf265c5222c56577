import {useTheme} from '~context/ThemeContext';
import {UNASSIGNED_TRADE} from '~domain/trades';
import {getTradeAppearance} from '~theme/tradeAppearance';

/** Returns the trade's `icon` and its tone (`fill` and `content`). */
const useTradeAppearance = tradeId => {
  const {isDark, tones} = useTheme();
  return tradeId === UNASSIGNED_TRADE.id
    ? {icon: 'account-outline', ...tones.neutral}
    : getTradeAppearance(tradeId, isDark);
};

export default useTradeAppearance;
