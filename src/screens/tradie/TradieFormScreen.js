import {Banner} from '~components/Common';
import {getTradieFormValues, tradieFormSchema} from '~config/tradieForm';
import FormLayout from '~containers/FormLayout';
import {useOverlay} from '~context/OverlayContext';
import useRecordForm from '~hooks/useRecordForm';
import useTradie from '~hooks/useTradie';
import useTradieActions from '~hooks/useTradieActions';
import {ROUTES} from '~routes/routeNames';
import DuplicateDialog from './components/DuplicateDialog';
import TradieFields from './components/TradieFields';

const hasDetails = ({name, phones, email, address, tradeIds}) =>
  [name, phones, email, address, tradeIds].some(value => value?.length > 0);

/**
 * Edits the tradie `tradieId`, or adds one starting from `draft`. A `sourceUrl`
 * means that the draft was read from that page.
 */
const TradieFormScreen = ({navigation, route}) => {
  const {tradieId, draft, sourceUrl} = route.params ?? {};
  const tradie = useTradie(tradieId);
  const {showDialog} = useOverlay();
  const {findDuplicate, createTradies, saveTradie} = useTradieActions();
  const isPrefilled = Boolean(sourceUrl) && hasDetails(draft);

  const addNewTradie = async fields => {
    const source = sourceUrl && {sourceType: 'web', sourceUrl};
    const ids = await createTradies([{...fields, ...source}]);
    if (ids) {
      editor.close(() =>
        navigation.replace(ROUTES.tradieDetail, {tradieId: ids[0]}),
      );
    }
  };

  const saveChanges = async fields => {
    if (await saveTradie(tradieId, fields)) {
      editor.close();
    }
  };

  const handleSubmit = async fields => {
    const duplicate = findDuplicate({id: tradieId, phones: fields.phones});
    const choice = duplicate
      ? await showDialog(DuplicateDialog, duplicate)
      : 'save';
    if (choice === 'open') {
      // The form stays in the stack, so Back returns to what was typed.
      navigation.push(ROUTES.tradieDetail, {tradieId: duplicate.tradie.id});
    } else if (choice === 'save') {
      await (tradieId ? saveChanges(fields) : addNewTradie(fields));
    }
  };

  const editor = useRecordForm({
    schema: tradieFormSchema,
    defaultValues: getTradieFormValues(tradie ?? draft),
    hasUnsavedDefaults: isPrefilled,
    onSubmit: handleSubmit,
  });

  return (
    <FormLayout
      editor={editor}
      title={tradieId ? 'Edit tradie' : 'New tradie'}
      subtitle={
        isPrefilled
          ? 'Check what we found, then save'
          : 'Only the name is required'
      }
      saveLabel="Save tradie">
      {sourceUrl && !isPrefilled && (
        <Banner
          variant="warning"
          icon="text-search"
          title="No details found"
          message="We kept the web address. Fill in the rest yourself."
        />
      )}
      <TradieFields form={editor.form} foundFields={isPrefilled ? draft : {}} />
    </FormLayout>
  );
};

export default TradieFormScreen;
