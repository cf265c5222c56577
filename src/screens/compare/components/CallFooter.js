import {StyleSheet} from 'react-native';
import {Button} from '~components/Common';
import ScreenFooter from '~containers/ScreenFooter';
import useHandOff from '~hooks/useHandOff';
import {SPACING} from '~theme/metrics';

const CallFooter = ({tradies}) => {
  const {callTradie} = useHandOff();
  return (
    <ScreenFooter>
      {tradies.map(tradie => (
        <Button
          key={tradie.id}
          icon="phone"
          label={tradie.name.split(' ')[0]}
          aria-label={`Call ${tradie.name}`}
          numberOfLines={1}
          disabled={tradie.phones.length === 0}
          onPress={() => callTradie(tradie)}
          style={styles.button}
        />
      ))}
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  button: {flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs},
});

export default CallFooter;
