import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {border, colors, radius, space} from '../../theme';

/** The products as one choice. They share a line while their names fit. */
export function Plans({products, chosen, disabled, onChoose}) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
      {products.map(({id, price}) => (
        <Touch
          key={id}
          role="radio"
          aria-checked={id === chosen}
          disabled={disabled}
          onPress={() => onChoose(id)}
          style={[styles.plan, id === chosen && styles.chosen]}
          testID={`paywall.${id}`}>
          <Txt variant="small" center>
            {t(`paywall.product.${id}`)}
          </Txt>
          <Txt bold center>
            {price}
          </Txt>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  plan: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: border.thick,
    borderColor: colors.hairline,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.selected},
});
