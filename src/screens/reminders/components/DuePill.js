import {addDays} from 'date-fns/addDays';
import {Pill} from '~components/Common';
import {useNow} from '~context/NowContext';
import {useTheme} from '~context/ThemeContext';
import {hasPassed} from '~domain/recurrence';
import {formatReminderStatus} from '~utils/format';

const DUE_SOON_DAYS = 30;

const getToneName = ({status, dueAt}, now) => {
  if (status === 'done') {
    return 'success';
  }
  if (hasPassed(dueAt, now)) {
    return 'error';
  }
  return hasPassed(dueAt, addDays(now, DUE_SOON_DAYS)) ? 'warning' : 'neutral';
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
