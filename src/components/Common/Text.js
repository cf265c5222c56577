import {Text as NativeText} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {TEXT_VARIANTS} from '~theme/typography';

/** `color` is the name of a theme colour. */
const Text = ({variant = 'body', color = 'text', style, ...props}) => {
  const {colors} = useTheme();
  return (
    <NativeText
      style={[TEXT_VARIANTS[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
};

export default Text;
