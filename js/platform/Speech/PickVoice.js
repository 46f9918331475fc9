import {appTagOf} from '../../i18n/MatchLanguage';
import {systemLanguages} from '../Locale';

const regionOf = (tag) => tag.match(/-([A-Z]{2})\b/)?.[1];

/**
 * Of voices that each have a `language`, one that speaks the app's, in the accent of the user's region if there is
 * one. With none the app stays silent, as another language's voice would be gibberish.
 */
export function pickVoice(voices, appTag) {
  const speaksIt = (tag) => appTagOf(tag) === appTag;
  const regions = systemLanguages().filter(speaksIt).map(regionOf);
  const fitting = voices.filter(({language}) => speaksIt(language));
  return fitting.find(({language}) => regions.includes(regionOf(language))) ?? fitting[0];
}
