import {CardEditor} from '../../measurement/MarkerEditor/CardEditor';
import {draftCardScan} from '../../../domain/optics/PreciseDraft';
import {cardSweep} from '../../../domain/precise/CardSweep';
import {CameraView} from '../../../platform/Camera';

/** The precise measurement with a card on the forehead, from two distances. */
export const CARD_SCAN = {
  rulesFor: () => cardSweep,
  Camera: CameraView,
  cameraProps: {withCard: true, pupilsOnly: true, byHand: true},
  words: {tip: {lead: 'precise.cardFirst', text: 'measure.tip.card', picture: 'noCard'}, done: 'measure.glassesOn'},
  hasSample: true,
  draft: draftCardScan,
  Editor: CardEditor,
};
