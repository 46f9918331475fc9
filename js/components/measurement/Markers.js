import {G, Path} from 'react-native-svg';
import {isPrecise} from '../../domain/optics/TotalSource';
import {colors} from '../../theme';

/** A line with a dark edge, which shows on any skin or iris. */
export function MarkerPath({d, weight, active}) {
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={d} stroke={colors.markerHalo} strokeWidth={weight * 2} />
      <Path d={d} stroke={active ? colors.markerActive : colors.marker} strokeWidth={weight} />
    </G>
  );
}

export const cross = ({x, y}, arm) => `M${x - arm} ${y}h${2 * arm}M${x} ${y - arm}v${2 * arm}`;
export const ring = ({x, y}, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** A line width that reads as a fine line on the eye strip. */
export const markerWeight = ({irisPx}) => irisPx / 28;

/** Both pupils, their iris rings unless it is a precise PD, and the nose bridge, in photo pixels. `active` names the marker being moved. */
export function PupilMarkers({markers, active, weight = markerWeight(markers)}) {
  const {irisPx, noseBridge} = markers;
  return (
    <G>
      {['rightPupil', 'leftPupil'].map((name) => (
        <G key={name}>
          {isPrecise(markers) ? null : (
            <MarkerPath d={ring(markers[name], irisPx / 2)} weight={weight} active={active === 'irisPx'} />
          )}
          <MarkerPath d={cross(markers[name], irisPx / 6)} weight={weight} active={active === name} />
        </G>
      ))}
      {noseBridge ? (
        <MarkerPath
          d={`M${noseBridge.x} ${noseBridge.y - irisPx / 2}v${irisPx}`}
          weight={weight}
          active={active === 'noseBridge'}
        />
      ) : null}
    </G>
  );
}
