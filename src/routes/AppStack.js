import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useTheme} from '~context/ThemeContext';
import useReminderNotificationTap from '~hooks/useReminderNotificationTap';
import CompareScreen from '~screens/compare/CompareScreen';
import DirectoryScreen from '~screens/directory/DirectoryScreen';
import ContactPickerScreen from '~screens/import/ContactPickerScreen';
import ContactTradesScreen from '~screens/import/ContactTradesScreen';
import WebsiteImportScreen from '~screens/import/WebsiteImportScreen';
import JobFormScreen from '~screens/jobs/JobFormScreen';
import JobLogScreen from '~screens/jobs/JobLogScreen';
import ReminderFormScreen from '~screens/reminders/ReminderFormScreen';
import RemindersScreen from '~screens/reminders/RemindersScreen';
import SettingsScreen from '~screens/settings/SettingsScreen';
import TradesScreen from '~screens/settings/TradesScreen';
import TradieDetailScreen from '~screens/tradie/TradieDetailScreen';
import TradieFormScreen from '~screens/tradie/TradieFormScreen';
import {createNavigationTheme} from '~theme/navigationTheme';
import {navigationRef, openScreen} from './navigationRef';
import {ROUTES} from './routeNames';
import {overrideStackRouter} from './stackRouter';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // The full-width back swipe of iOS 26 would compete with swipeable rows.
  fullScreenGestureEnabled: false,
};

const SCREENS = {
  [ROUTES.directory]: DirectoryScreen,
  [ROUTES.compare]: CompareScreen,
  [ROUTES.tradieDetail]: TradieDetailScreen,
  [ROUTES.tradieForm]: TradieFormScreen,
  [ROUTES.contactPicker]: ContactPickerScreen,
  [ROUTES.contactTrades]: ContactTradesScreen,
  [ROUTES.websiteImport]: WebsiteImportScreen,
  [ROUTES.jobForm]: JobFormScreen,
  [ROUTES.jobLog]: JobLogScreen,
  [ROUTES.reminders]: RemindersScreen,
  [ROUTES.reminderForm]: ReminderFormScreen,
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.trades]: TradesScreen,
};

const openReminderTarget = reminder => {
  if (reminder?.tradieId) {
    openScreen(ROUTES.tradieDetail, {tradieId: reminder.tradieId});
  } else {
    openScreen(ROUTES.reminders);
  }
};

const AppStack = () => {
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  useReminderNotificationTap(isReady, openReminderTarget);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={ROUTES.directory}
        UNSTABLE_router={overrideStackRouter}
        screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppStack;
