import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {eyeStripOf} from '../../../domain/optics/EyeStrip';
import {movedPoint, nudgePx, PUPILS, resizedIris, resizeNudgePx} from '../../../domain/optics/MarkerEdits';
import {markerWeight, PupilMarkers} from '../Markers';
import {MarkerEditor} from './MarkerEditor';

const LOUPE_IN_IRISES = 1.6;

/**
 * Corrects a capture's pupils, iris rings and, `withBridge`, its nose bridge. `edits` holds only what was changed.
 */
export function PupilEditor({capture, edits, onEdit, withBridge, testID}) {
  const {t} = useTranslation();
  const [active, setActive] = useState('rightPupil');
  const {photo} = capture;
  const markers = {...capture, ...edits};
  const region = eyeStripOf({...capture, photoWidth: photo.width, photoHeight: photo.height});

  const pointTool = (name, motion) => ({
    name,
    motion,
    label: t(`markers.tool.${name}`),
    hint: motion === 'free' ? t('markers.pupilHint') : t('result.checkBridge'),
    focus: markers[name],
    step: nudgePx(capture),
    change: ({x, y}) =>
      onEdit({...edits, [name]: movedPoint(markers[name], {x, y: motion === 'free' ? y : 0}, region)}),
  });
  const pupils = PUPILS.map((name) => pointTool(name, 'free'));
  const bridge = withBridge ? [pointTool('noseBridge', 'sideways')] : [];
  const iris = {
    name: 'irisPx',
    motion: 'size',
    label: t('markers.tool.irisPx'),
    hint: t('markers.irisHint'),
    focus: markers.rightPupil,
    step: resizeNudgePx(capture),
    change: ({x}) => onEdit({...edits, irisPx: resizedIris(markers.irisPx, x, capture.irisPx)}),
  };
  // A ring is too small to hold two grips, so with the iris chosen the eyes' grips resize it: outward is larger.
  const grips = [...pupils, ...bridge].map((tool) => {
    const grip = {name: tool.name, at: markers[tool.name], tool};
    const outward = tool.name === 'rightPupil' ? -1 : 1;
    return active === 'irisPx' && pupils.includes(tool)
      ? {...grip, tool: iris, change: ({x}) => iris.change({x: outward * x})}
      : grip;
  });
  const tools = [...pupils, iris, ...bridge];
  const shown = {...markers, noseBridge: withBridge ? markers.noseBridge : null};

  return (
    <MarkerEditor
      photo={photo}
      label={t('pd.photo')}
      region={region}
      loupePx={capture.irisPx * LOUPE_IN_IRISES}
      tools={tools}
      grips={grips}
      active={tools.some(({name}) => name === active) ? active : tools[0].name}
      onActivate={setActive}
      renderMarkers={(zoom) => <PupilMarkers markers={shown} active={active} weight={markerWeight(capture) / zoom} />}
      onReset={Object.keys(edits).length > 0 ? () => onEdit({}) : undefined}
      testID={testID}
    />
  );
}
