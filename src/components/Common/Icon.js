import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '~context/ThemeContext';

/** A decorative icon. `color` is the name of a theme colour. */
const Icon = ({name, size = 20, color = 'textSecondary', ...props}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
      {...props}
    />
  );
};

export default Icon;
