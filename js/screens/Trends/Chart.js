import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Text} from 'react-native-svg';
import {Direction} from '../../components/ui/Direction';
import {Txt} from '../../components/ui/Txt';
import {scaleBetween, ticksFor} from '../../domain/trends/Axis';
import {useFormat} from '../../i18n';
import {border, colors, fonts, size} from '../../theme';

const BOX = {width: 320, height: 180, left: 52, inset: 12, bar: 8, fontSize: 13};

/**
 * Values over time, from left to right in every language. Each of `lines` is {color, dashed, points}, and a point is
 * {day, value, error}. Screen readers skip it, and read the table that follows.
 */
export function Chart({lines, unit, formatTick, testID}) {
  const format = useFormat();
  const points = lines.flatMap((line) => line.points);
  const days = points.map(({day}) => day).sort();
  const ticks = ticksFor(
    points.flatMap(({value, error = 0}) => [value - error, value + error]),
    unit,
  );
  const across = scaleBetween([days[0], days.at(-1)].map(Date.parse), [BOX.left + BOX.inset, BOX.width - BOX.inset]);
  const xOf = (day) => across(Date.parse(day));
  const yOf = scaleBetween([ticks[0], ticks.at(-1)], [BOX.height - BOX.inset, BOX.inset]);
  return (
    <Direction aria-hidden testID={testID}>
      <Svg width="100%" height={size.chart} viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={BOX.left} x2={BOX.width} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.hairline} />
            <Text
              x={BOX.left - BOX.inset / 2}
              y={yOf(tick) + BOX.fontSize / 3}
              textAnchor="end"
              fontFamily={fonts.regular.fontFamily}
              fontSize={BOX.fontSize}
              fill={colors.secondary}>
              {formatTick(tick)}
            </Text>
          </G>
        ))}
        {lines.map(({color, dashed, points: own}) => (
          <G key={color} stroke={colors[color]} strokeWidth={border.thick} strokeLinecap="round">
            <Polyline
              points={own.map(({day, value}) => `${xOf(day)},${yOf(value)}`).join(' ')}
              strokeDasharray={dashed ? '3 6' : undefined}
              fill="none"
            />
            {own.map(({day, value, error}) => (
              <G key={day}>
                {error ? (
                  <Line
                    x1={xOf(day)}
                    x2={xOf(day)}
                    y1={yOf(value - error)}
                    y2={yOf(value + error)}
                    strokeWidth={Math.min(BOX.bar, (BOX.width - BOX.left) / own.length / 1.5)}
                    strokeOpacity={0.25}
                  />
                ) : null}
                <Circle cx={xOf(day)} cy={yOf(value)} r={dashed ? 6 : 3} fill={dashed ? 'none' : colors[color]} />
              </G>
            ))}
          </G>
        ))}
      </Svg>
      <View style={[styles.days, days[0] === days.at(-1) && styles.oneDay]}>
        {[...new Set([days[0], days.at(-1)])].map((day) => (
          <Txt key={day} variant="small" color="secondary">
            {format.date(day)}
          </Txt>
        ))}
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  days: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
  oneDay: {justifyContent: 'center', paddingStart: BOX.left},
});
