import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FaceDiagram} from '../../components/measurement/FaceDiagram';
import {Badge} from '../../components/ui/Badge';
import {Direction} from '../../components/ui/Direction';
import {IconButton} from '../../components/ui/IconButton';
import {Panel} from '../../components/ui/Panel';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {UserText} from '../../components/ui/UserText';
import {shownErrorMm} from '../../domain/optics/ExpectedError';
import {dayOfPd, isTypedPd} from '../../domain/optics/PdRecord';
import {pdText, showsExactPd} from '../../domain/wording/PdText';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useFormat} from '../../i18n';
import {size, space} from '../../theme';

function Eyes({pd}) {
  const {t} = useTranslation();
  const format = useFormat();
  const eye = (side) => (
    <Txt variant="small" color="secondary" center>
      {t(`prescription.eye.${side}Eye`)}{' '}
      <Txt variant="small" bold testID={`home.${side}Pd`}>
        {format.mm(pd[`${side}PdMm`])}
      </Txt>
    </Txt>
  );
  return (
    <Direction style={styles.line}>
      {eye('right')}
      {eye('left')}
    </Direction>
  );
}

/** The number opens the record that it comes from. */
function Figures({pd}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {isPremium} = usePremiumGate();
  const isExact = showsExactPd(pd, isPremium);
  // A free user sees each eye only as they typed it.
  const showsEyes = isPremium ? pd.eyesFrom !== null : isExact && pd.eyesFrom === 'optician';
  const date = format.date(dayOfPd(pd));
  return (
    <Touch onPress={() => navigation.navigate('measurement', {id: pd.id})} testID="home.latest">
      <View style={[styles.line, styles.number]}>
        <Txt variant="figure" testID="home.farPd">
          {pdText(pd.farPdMm, isExact, format)}
        </Txt>
        <Txt color="secondary" testID="home.error">
          {t('pd.plusMinus', {error: format.mm(shownErrorMm(pd.errorMm))})}
        </Txt>
      </View>
      {showsEyes ? <Eyes pd={pd} /> : null}
      <Txt variant="small" color="primary" center>
        {t(isTypedPd(pd) ? 'typedPd.measuredOn' : 'home.measuredOn', {date})}
      </Txt>
    </Touch>
  );
}

/** A person's PD with its error, or the invitation to get one. It has a picture while the page `hasRoom`. */
export function PdCard({pd, profile, hasRoom}) {
  const {t} = useTranslation();
  const {isPremium, openPaywall} = usePremiumGate();
  return (
    <Panel style={[styles.card, hasRoom && styles.roomy]} testID="home.profile">
      <View style={[styles.line, styles.head]}>
        <UserText role="heading" aria-level={2} variant="title" color="primary" center>
          {profile.name}
        </UserText>
        {pd ? (
          <Txt variant="small" color="secondary">
            {t('pd.far')}
          </Txt>
        ) : null}
        {pd?.sample ? <Badge tone="warning" label={t('pd.sampleBadge')} /> : null}
      </View>
      {hasRoom ? <FaceDiagram /> : null}
      {pd ? (
        <Figures pd={pd} />
      ) : (
        <Txt center style={styles.empty} testID="home.empty">
          {t('home.empty')}
        </Txt>
      )}
      {pd && !showsExactPd(pd, isPremium) ? (
        <View style={styles.lock} testID="home.lock">
          <IconButton icon="lock" color="secondary" label={t('pd.unlock')} onPress={openPaywall} testID="home.unlock" />
        </View>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: space.sm},
  roomy: {flexGrow: 1, justifyContent: 'center'},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'center', columnGap: space.md},
  head: {paddingHorizontal: size.touch - space.sm},
  lock: {position: 'absolute', top: 0, end: 0},
  number: {columnGap: space.sm},
  empty: {paddingVertical: space.sm},
});
