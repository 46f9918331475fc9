import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {lensHeightOf, SIDES} from '../../domain/frame/FrameAdvice';
import {AVERAGE_IRIS_MM} from '../../domain/optics/Pd';
import {colors} from '../../theme';
import {Direction} from '../ui/Direction';

// Everything is in millimetres, from the middle of the bridge, as someone facing the wearer sees it.
const RIM = 2.2;
const HINGE = 5;
const FINE = 0.5;
const PUPIL = 4;
/** Frames up to this wide are drawn at one scale, so that a larger one looks larger. */
const VIEW_WIDTH = 150;

/** A lens that touches all four sides of its box, fuller at the brow and the temple. `x` runs toward the temple. */
function lensPath(width, height) {
  const [a, b] = [width / 2, height / 2];
  return [
    `M0 ${-b}C${0.8 * a} ${-b} ${a} ${-0.9 * b} ${a} ${-0.3 * b}`,
    `C${a} ${0.6 * b} ${0.7 * a} ${b} 0 ${b}`,
    `C${-0.65 * a} ${b} ${-a} ${0.45 * b} ${-a} ${-0.35 * b}`,
    `C${-a} ${-0.85 * b} ${-0.7 * a} ${-b} 0 ${-b}Z`,
  ].join('');
}

function Half({frame, side, pdMm, heightMm, ink}) {
  const {lensWidthMm: width, bridgeMm} = frame;
  const height = lensHeightOf(frame);
  const middle = (width + bridgeMm) / 2;
  const pupilY = heightMm ? height / 2 - heightMm : 0;
  const browY = -0.22 * height;
  return (
    <G transform={side === 'right' ? 'scale(-1 1)' : undefined}>
      <G transform={`translate(${middle} 0)`}>
        <Path d={lensPath(width + RIM, height + RIM)} fill={colors.wash} stroke={ink} strokeWidth={RIM} />
        <Path
          d={`M0 ${-height / 2}v${height}`}
          stroke={colors.fieldEdge}
          strokeWidth={FINE}
          strokeDasharray="1.5 1.5"
        />
      </G>
      <Path
        d={`M0 ${browY - 2}Q${bridgeMm / 4} ${browY - 2} ${bridgeMm / 2 - RIM / 2} ${browY}M${middle + (width + RIM) / 2} ${browY}h${HINGE}`}
        fill="none"
        stroke={ink}
        strokeWidth={RIM}
        strokeLinecap="round"
      />
      <Circle cx={pdMm} cy={pupilY} r={AVERAGE_IRIS_MM / 2} fill={colors.brandLight} />
      {heightMm ? (
        <Path d={`M${pdMm} ${pupilY}v${heightMm}m-4 0h8`} stroke={colors.warning} strokeWidth={2 * FINE} />
      ) : null}
      <Circle cx={pdMm} cy={pupilY} r={PUPIL / 2} fill={colors.text} testID={`frame.pupil.${side}`} />
    </G>
  );
}

/** A frame to scale with the wearer's pupils in it, and a line for any fitting `heights`. An example is `faint`. */
export function FrameDrawing({frame, eyePds, heights, faint}) {
  const {t} = useTranslation();
  const width = Math.max(VIEW_WIDTH, 2 * (frame.lensWidthMm + RIM + HINGE + 1) + frame.bridgeMm);
  const height = lensHeightOf(frame) + 4 * RIM;
  return (
    <Direction
      accessible
      role="img"
      aria-label={t('frame.drawing')}
      style={[styles.box, {aspectRatio: width / height}]}
      testID="frame.drawing">
      <Svg aria-hidden width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {SIDES.map((side) => (
          <Half
            key={side}
            side={side}
            frame={frame}
            pdMm={eyePds[side]}
            heightMm={heights?.[`${side}Mm`]}
            ink={faint ? colors.hairline : colors.primary}
          />
        ))}
      </Svg>
    </Direction>
  );
}

const styles = StyleSheet.create({box: {width: '100%'}});
