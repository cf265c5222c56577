import {Pill} from '~components/Common';
import {useNow} from '~context/NowContext';
import {useTheme} from '~context/ThemeContext';
import {hasPassed} from '~domain/recurrence';
import {isDueSoon} from '~domain/reminders';
import {formatReminderStatus} from '~utils/format';

const getToneName = ({status, dueAt}, now) => {
  if (status === 'done') {
    return 'success';
  }
  if (hasPassed(dueAt, now)) {
    return 'error';
  }
  return isDueSoon({dueAt}, now) ? 'warning' : 'neutral';
};

const DuePill = ({reminder}) => {
  const {tones} = useTheme();
  const now = useNow();
  return (
    <Pill
      label={formatReminderStatus(reminder, now)}
      tone={tones[getToneName(reminder, now)]}
    />
  );
};

export default DuePill;
