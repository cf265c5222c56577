import {Button, StateMessage} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import useTradie from '~hooks/useTradie';
import TradieProfile from './components/TradieProfile';

const TradieDetailScreen = ({navigation, route}) => {
  const tradie = useTradie(route.params.tradieId);
  if (tradie) {
    return <TradieProfile key={tradie.id} tradie={tradie} />;
  }
  // The stack can hold a second Detail screen for a tradie who is then deleted.
  return (
    <ScreenLayout header={<ScreenHeader title="Tradie" />}>
      <ScrollContent>
        <StateMessage
          icon="account-off-outline"
          title="Tradie deleted"
          message="They are no longer in your directory.">
          <Button
            label="Go back"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </StateMessage>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default TradieDetailScreen;
