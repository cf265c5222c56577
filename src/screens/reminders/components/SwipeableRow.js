import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ActionTile} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import useHaptics from '~hooks/useHaptics';
import {SPACING} from '~theme/metrics';

// Transparent at rest, so that no colour shows around the card's corners.
const ActionTray = ({progress, ...props}) => {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return <Animated.View style={[styles.tray, animatedStyle]} {...props} />;
};

/** Reveals `actions` on a left swipe. `children` is a function of `isSwiped`. */
const SwipeableRow = ({actions, children}) => {
  const {tones} = useTheme();
  const triggerImpact = useHaptics();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const renderAction = ({title, icon, toneName, onPress}) => {
    const handlePress = () => {
      triggerImpact();
      swipeableRef.current.close();
      onPress();
    };
    return (
      <ActionTile
        key={title}
        label={title}
        icon={icon}
        tone={tones[toneName]}
        maxFontSizeMultiplier={1.3}
        focusable={isSwiped}
        onPress={handlePress}
        style={styles.action}
      />
    );
  };

  const renderActions = progress => (
    <ActionTray progress={progress} aria-hidden={!isSwiped}>
      {actions.map(renderAction)}
    </ActionTray>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={48}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={() => triggerImpact()}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}>
      {children(isSwiped)}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: {marginBottom: SPACING.sm, overflow: 'visible'},
  tray: {flexDirection: 'row', gap: 6, paddingLeft: 6},
  action: {width: 74},
});

export default SwipeableRow;
