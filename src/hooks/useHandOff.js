import MenuSheet from '~components/Overlay/MenuSheet';
import {useOverlay} from '~context/OverlayContext';
import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';
import {buildCallUrl, buildEmailUrl, buildTextUrl} from '~domain/contactLinks';

/** Actions that pass a value to another app. Each reports its own failure. */
const useHandOff = () => {
  const {links, clipboard, haptics, logError} = useServices();
  const {showSheet} = useOverlay();
  const {showToast} = useToast();

  const openApp = async (appName, open) => {
    try {
      await open();
    } catch (error) {
      logError(error);
      showToast({message: `Couldn't open ${appName}`, isError: true});
    }
  };

  const chooseNumber = (phones, title, icon) =>
    phones.length === 1
      ? phones[0].number
      : showSheet(MenuSheet, {
          title,
          options: phones.map(({label, number}) => ({
            value: number,
            title: number,
            subtitle: label,
            icon,
          })),
        });

  const callNumber = number =>
    openApp('the phone app', () => links.openUrl(buildCallUrl(number)));

  return {
    callNumber,
    callTradie: async ({name, phones}) => {
      const number = await chooseNumber(phones, `Call ${name}`, 'phone');
      if (number) {
        await callNumber(number);
      }
    },
    textTradie: async ({name, phones}) => {
      const number = await chooseNumber(
        phones,
        `Text ${name}`,
        'message-text-outline',
      );
      if (number) {
        await openApp('messages', () => links.openUrl(buildTextUrl(number)));
      }
    },
    sendEmail: email =>
      openApp('an email app', () => links.openUrl(buildEmailUrl(email))),
    openWebsite: url => openApp('the browser', () => links.openUrl(url)),
    openSettings: () => openApp('Settings', links.openSettings),
    copyText: text => {
      clipboard.writeText(text);
      haptics.triggerImpact();
      showToast({message: 'Copied'});
    },
  };
};

export default useHandOff;
