import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActionTile, Text, WrapRow} from '~components/Common';
import HeaderPanel from '~components/HeaderPanel';
import TradePill from '~components/Trade/TradePill';
import TradieTile from '~components/Tradie/TradieTile';
import {useTheme} from '~context/ThemeContext';
import useColumnStyle from '~hooks/useColumnStyle';
import useHandOff from '~hooks/useHandOff';
import useTradesLookup from '~hooks/useTradesLookup';
import {SPACING} from '~theme/metrics';
import {getDistinctBusinessName} from '~utils/format';

const LONG_NAME_LENGTH = 36;

/** The part of the Detail header that scrolls away: identity and contact actions. */
const ProfileHero = ({tradie}) => {
  const {colors, tones} = useTheme();
  const {height} = useWindowDimensions();
  const handOff = useHandOff();
  const trades = useTradesLookup()(tradie);
  const actionStyle = useColumnStyle(62);
  const {name, phones, email, website} = tradie;
  const businessName = getDistinctBusinessName(tradie);
  const hasPhone = phones.length > 0;

  const actions = [
    {
      label: 'Call',
      icon: 'phone',
      disabled: !hasPhone,
      tone: hasPhone ? tones.accent : tones.header,
      onPress: () => handOff.callTradie(tradie),
    },
    {
      label: 'Text',
      icon: 'message-text-outline',
      disabled: !hasPhone,
      onPress: () => handOff.textTradie(tradie),
    },
    {
      label: 'Email',
      icon: 'email-outline',
      disabled: !email,
      onPress: () => handOff.sendEmail(email),
    },
    {
      label: 'Website',
      icon: 'web',
      disabled: !website,
      onPress: () => handOff.openWebsite(website),
    },
  ];

  return (
    <HeaderPanel style={styles.hero}>
      <View
        style={[
          styles.overscrollFill,
          {backgroundColor: colors.header, height, top: -height},
        ]}
      />
      <View style={styles.identity}>
        <TradieTile tradie={tradie} size={62} />
        <View style={styles.names}>
          <Text
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
            color="onHeader">
            {name}
          </Text>
          <WrapRow gap={6}>
            {businessName && (
              <Text variant="secondary" color="onHeaderSecondary">
                {businessName}
              </Text>
            )}
            {trades.map(trade => (
              <TradePill key={trade.id} trade={trade} />
            ))}
          </WrapRow>
        </View>
      </View>
      <WrapRow>
        {actions.map(action => (
          <ActionTile
            key={action.label}
            tone={tones.header}
            style={actionStyle}
            {...action}
          />
        ))}
      </WrapRow>
    </HeaderPanel>
  );
};

const styles = StyleSheet.create({
  hero: {paddingTop: 0},
  // Keeps the header continuous when iOS scrolls past the top.
  overscrollFill: {left: 0, position: 'absolute', right: 0},
  identity: {flexDirection: 'row', gap: SPACING.md},
  names: {flex: 1, gap: 2, justifyContent: 'center'},
});

export default ProfileHero;
