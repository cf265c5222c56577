import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME} from '~theme';

const ThemeContext = createContext(LIGHT_THEME);

export const SystemThemeProvider = ({children}) => (
  <ThemeContext value={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>
    {children}
  </ThemeContext>
);

/** Returns `{isDark, colors, tones}`. */
export const useTheme = () => useContext(ThemeContext);
