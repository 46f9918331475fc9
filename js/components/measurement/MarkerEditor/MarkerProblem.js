import {useTranslation} from 'react-i18next';
import {hasStrayPupil, unplacedMarkers} from '../../../domain/optics/MarkerEdits';
import {Notice} from '../../ui/Notice';

/** Why a capture's markers cannot be used yet, or nothing when they can. */
export function MarkerProblem({capture, edits, testID}) {
  const {t} = useTranslation();
  if (hasStrayPupil(capture, edits)) {
    return <Notice tone="danger" text={t('markers.stray')} testID={`${testID}.stray`} />;
  }
  const [next] = unplacedMarkers(capture, edits);
  return next ? (
    <Notice text={t('markers.place', {marker: t(`markers.tool.${next}`)})} testID={`${testID}.unplaced`} />
  ) : null;
}
