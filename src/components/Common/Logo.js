import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '~context/ThemeContext';

// The shapes of assets/logo.svg.
const Logo = ({size = 34}) => {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Rect width={40} height={40} rx={11} fill={colors.accent} />
      <Path
        fill={colors.onAccent}
        fillRule="evenodd"
        d="M10 17a10 10 0 1 1 10 10h-3v2.5a3.5 3.5 0 0 1-7 0zM20 13.6a3.4 3.4 0 1 0 0 6.8 3.4 3.4 0 0 0 0-6.8z"
      />
      <Circle cx={28} cy={30.5} r={2.5} fill={colors.onAccent} />
    </Svg>
  );
};

export default Logo;
