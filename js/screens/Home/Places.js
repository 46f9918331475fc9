import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tile} from '../../components/ui/Tile';
import {space} from '../../theme';

const ICONS = {
  history: 'history',
  vault: 'safe-square-outline',
  settings: 'cog-outline',
  order: 'cart-outline',
  report: 'file-document-outline',
  trends: 'chart-line',
};

/** The ways to the other screens, three to a line while their labels fit. A Premium one opens the Paywall. */
export function Places({hidden}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const routes = Object.keys(ICONS).filter((route) => !hidden[route]);
  return (
    <View style={styles.places}>
      {routes.map((route) => (
        <Tile
          key={route}
          icon={ICONS[route]}
          label={t(`home.tile.${route}`)}
          onPress={() => navigation.navigate(route)}
          style={styles.place}
          testID={`home.${route}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  places: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  place: {flexGrow: 1, minWidth: '30%', maxWidth: '100%'},
});
