import {
  Button,
  DividedCard,
  Icon,
  ListRow,
  StateMessage,
} from '~components/Common';
import NotificationsOffBanner from '~components/Reminder/NotificationsOffBanner';
import TradeTile from '~components/Trade/TradeTile';
import {REPEAT_LABELS} from '~config/reminderForm';
import ScrollContent from '~containers/ScrollContent';
import {REMINDER_SUGGESTIONS} from '~domain/rebooking';

/** `onChoose` receives a draft for the Reminder Form. */
const EmptyReminders = ({onChoose}) => (
  <ScrollContent>
    <NotificationsOffBanner />
    <StateMessage
      icon="bell-outline"
      title="No reminders yet"
      message="Get a prompt when regular work is due again. Start with a common one.">
      <DividedCard>
        {REMINDER_SUGGESTIONS.map(({title, repeat, tradeId}) => (
          <ListRow
            key={title}
            leading={<TradeTile tradeId={tradeId} size={40} />}
            title={title}
            subtitle={REPEAT_LABELS[repeat]}
            trailing={<Icon name="plus" />}
            onPress={() => onChoose({title, repeat})}
          />
        ))}
      </DividedCard>
      <Button
        label="Create your own"
        variant="secondary"
        onPress={() => onChoose({})}
      />
    </StateMessage>
  </ScrollContent>
);

export default EmptyReminders;
