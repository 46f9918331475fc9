import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PdVerdict} from '../../components/order/PdVerdict';
import {ProfileSwitcher} from '../../components/profile/ProfileSwitcher';
import {BackupNudge} from '../../components/record/BackupNudge';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Tile} from '../../components/ui/Tile';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {size, space} from '../../theme';
import {NextActions} from './NextActions';
import {PdPanel} from './PdPanel';
import {Prescriptions} from './Prescriptions';
import {useOverview} from './useOverview';

/** Beyond this text size, tiles no longer share a line. */
const LARGE_TEXT = 1.3;
const TILES = [
  {route: 'history', icon: 'history'},
  {route: 'vault', icon: 'safe-square-outline', premium: true},
  {route: 'order', icon: 'cart-outline', premium: true},
  {route: 'report', icon: 'file-document-outline', premium: true},
  {route: 'trends', icon: 'chart-line', premium: true},
  {route: 'settings', icon: 'cog-outline'},
];

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {isPremium} = usePremiumGate();
  const {profile, pd, prescription, expiries, step, reason} = useOverview();
  const page = useRef();
  // A new PD, or another person's, must not arrive out of sight.
  useEffect(() => {
    page.current.scrollTo({y: 0, animated: false});
  }, [profile.id, pd?.id]);

  return (
    <Screen
      root
      scrollRef={page}
      title={t('common.appName')}
      action={<ProfileSwitcher testID="home.switcher" />}
      footer={<NextActions step={step} profileId={profile.id} />}>
      <BackupNudge />
      <PdPanel pd={pd} profile={profile} />
      <PdVerdict verdict={reason} testID="home.verdict" />
      <Prescriptions current={prescription} expiries={expiries} />
      <View style={styles.tiles}>
        {TILES.map(({route, icon, premium}) => (
          <Tile
            key={route}
            icon={icon}
            label={t(`home.tile.${route}`)}
            corner={premium && !isPremium ? 'lock' : null}
            onPress={() => navigation.navigate(route)}
            style={[styles.tile, fontScale > LARGE_TEXT && styles.wholeLine]}
            testID={`home.${route}`}>
            <View style={styles.strut} />
          </Tile>
        ))}
      </View>
      <PillButton
        kind="link"
        icon="keyboard-outline"
        label={t('order.typePd')}
        onPress={() => navigation.navigate('typedPd', {profileId: profile.id})}
        testID="home.typePd"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  tile: {flexGrow: 1, maxWidth: '100%'},
  // Short labels get tiles of one width, and a long word gets the room that it needs.
  strut: {width: size.illustration + space.md},
  wholeLine: {flexBasis: '100%'},
});
