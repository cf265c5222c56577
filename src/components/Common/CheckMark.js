import Icon from './Icon';

/** The indicator of a control whose role is 'checkbox'. */
const CheckMark = ({isChecked}) => (
  <Icon
    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size={26}
    color={isChecked ? 'primary' : 'textSecondary'}
  />
);

export default CheckMark;
