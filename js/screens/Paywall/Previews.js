import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {Direction} from '../../components/ui/Direction';
import {Txt} from '../../components/ui/Txt';
import {colors, fonts, radius, space} from '../../theme';

const CANVAS = {width: 164, height: 140};
/** An example, in the notation that prescriptions use in every language. */
const LENSES = [
  ['OD', '−1.25', '−0.50', '90'],
  ['OS', '−1.50', '−0.75', '85'],
];

function Label({x, y, fontSize, color = 'text', children}) {
  return (
    <Text {...fonts.bold} x={x} y={y} fontSize={fontSize} fill={colors[color]} textAnchor="middle">
      {children}
    </Text>
  );
}

function Page({x, width}) {
  return <Rect x={x} y={12} width={width} height={140} rx={6} fill={colors.page} stroke={colors.brand} />;
}

function OrderSheetPicture() {
  const columns = [55, 93, 131];
  return (
    <>
      <Page x={10} width={144} />
      <Label x={24} y={39} fontSize={9} color="secondary">
        PD
      </Label>
      <Rect x={38} y={22} width={72} height={26} rx={5} fill={colors.selected} stroke={colors.primary} />
      <Label x={64} y={41} fontSize={16}>
        66.5
      </Label>
      <Path d="M95 32h8v10h-8zM92 39v-10h8" fill="none" stroke={colors.primary} strokeWidth={1.3} />
      <Circle cx={131} cy={35} r={10} fill={colors.successWash} />
      <Path d="M126 35l4 4l6 -8" fill="none" stroke={colors.success} strokeWidth={2} strokeLinecap="round" />
      {['SPH', 'CYL', 'AXIS'].map((name, column) => (
        <Label key={name} x={columns[column]} y={68} fontSize={8} color="secondary">
          {name}
        </Label>
      ))}
      {LENSES.map(([eye, ...values], row) => (
        <G key={eye} transform={`translate(0 ${75 + 28 * row})`}>
          <Label x={24} y={15} fontSize={9} color="secondary">
            {eye}
          </Label>
          {values.map((value, column) => (
            <Fragment key={value}>
              <Rect x={columns[column] - 17.5} width={35} height={23} rx={5} fill={colors.wash} />
              <Label x={columns[column]} y={15} fontSize={10}>
                {value}
              </Label>
            </Fragment>
          ))}
        </G>
      ))}
    </>
  );
}

function ReportPicture() {
  return (
    <>
      <Page x={22} width={120} />
      <Path d="M58 24h48" stroke={colors.secondary} strokeWidth={3} strokeLinecap="round" />
      <Path d="M31 37h102M31 90h102" stroke={colors.grouped} strokeWidth={8} />
      <Path d="M35 37h34M35 90h24" stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
      <Label x={52} y={61} fontSize={14}>
        66.5
      </Label>
      <Path d="M36 69h32M36 76h22" stroke={colors.hairline} strokeWidth={2.5} strokeLinecap="round" />
      <Rect x={79} y={47} width={54} height={31} rx={2} fill={colors.warningWash} />
      {[93, 119].map((x) => (
        <G key={x} transform={`translate(${x} 64)`}>
          <Path d="M-9 0q9 -9 18 0q-9 8 -18 0z" fill={colors.page} stroke={colors.text} />
          <Path d="M-8 -8q8 -4 16 0" fill="none" stroke={colors.text} strokeLinecap="round" />
          <Circle r={3.5} fill={colors.primary} />
        </G>
      ))}
      {LENSES.map((cells, row) =>
        cells.map((cell, column) => (
          <Label key={cell} x={[40, 67, 98, 124][column]} y={108 + 17 * row} fontSize={8}>
            {cell}
          </Label>
        )),
      )}
      <Path d="M31 113h102M31 130h102" stroke={colors.hairline} />
    </>
  );
}

function Preview({Picture, caption, testID}) {
  return (
    <View style={styles.preview} testID={testID}>
      <Direction style={styles.canvas}>
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
          <Picture />
        </Svg>
      </Direction>
      <Txt variant="small" center>
        {caption}
      </Txt>
    </View>
  );
}

/** What the order sheet and the PDF look like, side by side. */
export function Previews() {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Preview Picture={OrderSheetPicture} caption={t('paywall.benefit.order')} testID="paywall.orderPreview" />
      <Preview Picture={ReportPicture} caption={t('paywall.benefit.report')} testID="paywall.reportPreview" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  preview: {flex: 1, gap: space.xs},
  canvas: {
    aspectRatio: CANVAS.width / CANVAS.height,
    borderRadius: radius.tile,
    backgroundColor: colors.wash,
    overflow: 'hidden',
  },
});
