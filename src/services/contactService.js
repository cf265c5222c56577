import {PermissionsAndroid, Platform} from 'react-native';
import Contacts from 'react-native-contacts';

const ACCESS_BY_IOS_STATUS = {authorized: 'granted', limited: 'limited'};

const requestAccess = async () => {
  // Contacts.requestPermission never settles on Android.
  if (Platform.OS === 'android') {
    const result = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
    );
    return result === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
  }
  return ACCESS_BY_IOS_STATUS[await Contacts.requestPermission()] ?? 'denied';
};

/** Shows no prompt once the user has granted or denied access. */
const hasAccess = async () => {
  if (Platform.OS === 'android') {
    return PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
    );
  }
  // Contacts.checkPermission never settles for limited access. iOS prompts only
  // on the first request.
  return (await requestAccess()) !== 'denied';
};

/** Requests access, then returns `{access, contacts}`. */
const readContacts = async () => {
  const access = await requestAccess();
  // Reading without permission crashes the app on Android.
  const contacts =
    access === 'denied' ? [] : await Contacts.getAllWithoutPhotos();
  return {access, contacts};
};

export const createContactService = () => ({hasAccess, readContacts});
