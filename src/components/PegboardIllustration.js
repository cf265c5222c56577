import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import TradeTile from '~components/Trade/TradeTile';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';

const HOLE_SPACING = 22;
const COLUMN_COUNT = 10;
const ROW_COUNT = 6;
const WIDTH = HOLE_SPACING * (COLUMN_COUNT + 1);
const HEIGHT = HOLE_SPACING * (ROW_COUNT + 1);

const HOLES = Array.from({length: COLUMN_COUNT * ROW_COUNT}, (_, index) => ({
  x: HOLE_SPACING * ((index % COLUMN_COUNT) + 1),
  y: HOLE_SPACING * (Math.floor(index / COLUMN_COUNT) + 1),
}));

const TILE_TRANSFORMS = [
  [{translateY: 4}, {rotate: '-8deg'}],
  [{translateY: -18}],
  [{translateY: 10}, {rotate: '8deg'}],
];

/** Three trade tiles on a pegboard. */
const PegboardIllustration = ({tradeIds}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.board}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect
          width={WIDTH}
          height={HEIGHT}
          rx={RADIUS.sheet}
          fill={colors.tint}
        />
        {HOLES.map(({x, y}) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={2.5}
            fill={colors.inputBorder}
          />
        ))}
      </Svg>
      {tradeIds.map((tradeId, index) => (
        <TradeTile
          key={tradeId}
          tradeId={tradeId}
          size={62}
          style={[
            styles.tile,
            {borderColor: colors.surface, transform: TILE_TRANSFORMS[index]},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  board: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    height: HEIGHT,
    justifyContent: 'center',
    width: WIDTH,
  },
  tile: {borderWidth: 3},
});

export default PegboardIllustration;
