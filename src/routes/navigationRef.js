import {createNavigationContainerRef} from '@react-navigation/native';

/** For navigation that can outlive a screen, such as a toast action or a notification tap. */
export const navigationRef = createNavigationContainerRef();
