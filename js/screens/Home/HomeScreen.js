import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {BackupNudge} from '../../components/record/BackupNudge';
import {Badge} from '../../components/ui/Badge';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {FaceDiagram} from '../../components/measurement/FaceDiagram';
import {Panel} from '../../components/ui/Panel';
import {PdFigures} from '../../components/measurement/PdFigures';
import {PillButton} from '../../components/ui/PillButton';
import {ProfileSwitcher} from '../../components/profile/ProfileSwitcher';
import {Screen} from '../../components/ui/Screen';
import {Tile} from '../../components/ui/Tile';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {nextExpiry} from '../../domain/prescription/Expiry';
import {useFormat} from '../../i18n';
import {selectActiveProfile, selectMeasurements, selectPrescriptions} from '../../state';
import {size, space} from '../../theme';

/** Beyond this text size, two tiles no longer fit a line. */
const LARGE_TEXT = 1.3;
const TILES = [
  {route: 'history', icon: 'history'},
  {route: 'vault', icon: 'safe-square-outline', premium: true},
  {route: 'order', icon: 'cart-outline', premium: true},
  {route: 'report', icon: 'file-document-outline', premium: true},
  {route: 'settings', icon: 'cog-outline'},
];

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const {isPremium} = usePremiumGate();
  const profile = useSelector(selectActiveProfile);
  const latest = useSelector((state) => selectMeasurements(state).find(({profileId}) => profileId === profile.id));
  const prescriptions = useSelector(selectPrescriptions);
  const expiring = useMemo(
    () =>
      nextExpiry(
        prescriptions.filter(({profileId}) => profileId === profile.id),
        new Date(),
      ),
    [prescriptions, profile.id],
  );
  const measure = (
    <PillButton
      icon="face-recognition"
      label={t('home.measure')}
      onPress={() => navigation.navigate('measure')}
      testID="home.measure"
    />
  );

  return (
    <Screen root title={t('common.appName')} action={<ProfileSwitcher testID="home.switcher" />} footer={measure}>
      <Panel title={profile.name} testID="home.profile">
        {latest ? (
          <>
            {latest.sample ? <Badge tone="warning" label={t('pd.sampleBadge')} style={styles.centred} /> : null}
            <PdFigures measurement={latest} testID="home" />
            <PillButton
              kind="link"
              icon="calendar-outline"
              label={t('home.measuredOn', {date: format.date(latest.takenAt)})}
              onPress={() => navigation.navigate('measurement', {id: latest.id})}
              testID="home.latest"
            />
          </>
        ) : (
          <>
            <FaceDiagram />
            <Txt center testID="home.empty">
              {t('home.empty')}
            </Txt>
          </>
        )}
      </Panel>
      <BackupNudge />
      {expiring ? (
        <Touch
          onPress={() => navigation.navigate('prescription', {id: expiring.id})}
          style={styles.expiry}
          testID="home.expiry">
          <Txt color="secondary">{t('home.nextExpiry')}</Txt>
          <ExpiryBadge expiryDate={expiring.expiryDate} />
        </Touch>
      ) : null}
      <View style={styles.tiles}>
        {TILES.map(({route, icon, premium}) => (
          <Tile
            key={route}
            icon={icon}
            label={t(`home.tile.${route}`)}
            corner={premium && !isPremium ? 'lock' : null}
            onPress={() => navigation.navigate(route)}
            style={[styles.tile, fontScale > LARGE_TEXT && styles.wholeLine]}
            testID={`home.${route}`}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: {alignSelf: 'center'},
  expiry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  tile: {flexGrow: 1, flexBasis: '45%', minHeight: size.note},
  wholeLine: {flexBasis: '100%'},
});
