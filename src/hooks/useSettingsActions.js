import {useNavigation} from '@react-navigation/native';
import {useDispatch, useStore} from 'react-redux';
import {z} from 'zod';
import TextPromptDialog from '~components/Overlay/TextPromptDialog';
import {useOverlay} from '~context/OverlayContext';
import {useToast} from '~context/ToastContext';
import {currencySymbolSchema} from '~domain/schemas/settings';
import {updateSettings} from '~redux/actions';
import {selectCollections} from '~redux/selectors/collections';
import {deleteAllData} from '~redux/thunks/deleteAllData';
import {commitChange} from '~redux/thunks/commitChange';
import {formatRecordCounts} from '~utils/format';
import useSettings from './useSettings';

const confirmationSchema = z
  .string()
  .trim()
  .refine(text => text === 'DELETE', 'Type DELETE in capitals');

const useSettingsActions = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const {showDialog} = useOverlay();
  const {showToast} = useToast();
  const {settings} = useSettings();

  const promptCurrencySymbol = () =>
    showDialog(TextPromptDialog, {
      icon: 'cash',
      title: 'Currency symbol',
      message: "Shown before every cost. Amounts aren't converted.",
      label: 'Symbol',
      initialValue: settings.currencySymbol,
      schema: currencySymbolSchema,
      inputProps: {
        autoCapitalize: 'none',
        autoCorrect: false,
        selectTextOnFocus: true,
      },
      onSubmit: currencySymbol =>
        dispatch(commitChange(updateSettings({currencySymbol}))),
    });

  const promptDeleteAllData = async () => {
    const recordCounts = formatRecordCounts(
      selectCollections(store.getState()),
    );
    const isDeleted = await showDialog(TextPromptDialog, {
      icon: 'trash-can-outline',
      title: 'Delete all data?',
      message: `This removes ${recordCounts} from this phone, with your custom trades and settings. It can't be undone.`,
      label: 'Type DELETE to confirm',
      schema: confirmationSchema,
      inputProps: {autoCapitalize: 'characters', autoCorrect: false},
      submitLabel: 'Delete everything',
      isDestructive: true,
      onSubmit: () => dispatch(deleteAllData()),
    });
    if (isDeleted) {
      navigation.popToTop();
      showToast({message: 'All data deleted'});
    }
  };

  return {promptCurrencySymbol, promptDeleteAllData};
};

export default useSettingsActions;
