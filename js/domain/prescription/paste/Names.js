import {FULL_NAME_LIMIT, limitCharacters} from '../../text/Text';

const BRAND_LABEL = '(?:brand|product|marque|marke|produkt|marca|製品名|商品名|品牌) ?[:\\t] ?';
const KNOWN_BRAND =
  '(?=(?:1[- ]day )?(?:acuvue|air optix|avaira|biofinity|biomedics|biotrue|clariti|dailies|freshlook|myday|precision ?1|' +
  'proclear|purevision|soflens|total ?30|bausch ?[+&] ?lomb ultra|(?:ワンデー ?)?アキュビュー|バイオフィニティ))';
// A name runs to the end of its cell, or to the first label, eye or value.
const BRAND_END =
  '(?= *(?:$|[\\t|,;]|[+−–-] ?\\d|\\d+[.,]\\d|\\b(?:b\\.?c|dia|diameter|pwr|power|sph|sphere|base|cyl|add|od|os|og|right|left|d(?= ?[+−-]))\\b))';
const BRAND = new RegExp(`(?:${BRAND_LABEL}|${KNOWN_BRAND})([^\\t|]+?)${BRAND_END}`, 'gi');

const PRESCRIBER_LABEL =
  /^(?:prescriber|prescribed by|doctor|optometrist|optician|prescripteur|médecin|arzt|augenarzt|optiker|médico|optometrista|oftalmologista|医師名?|医师|验光师) ?: ?(.+)/i;
// A name is the words with capitals, and the particles between them. It ends at a full stop after a whole word.
const NAME =
  /^(?:(?:\p{Lu}\p{Ll}?\.|Dra\.|Prof\.|med\.|[\p{Lu}\p{Lo}][\p{L}'’-]*|(?:d[aeiou]s?|v[ao]n|der|del|la|al)(?= ))(?: |$|(?<=\.)|(?=[.,;(\t|])))+/u;
const DOCTOR = /^(?:Dra?|DR|Docteur)\b\.? ?\p{L}/u;
/** The register's initials that stand between a doctor's name and their number. */
const REGISTER = / +(?:CRM|CRO|RPPS|ADELI|GOC|NPI|Lic|License|Col|Date|Tel|Phone)\b.*/;

const PROGRESSIVE =
  /(?:^|\. |(?:type|design|lens|lenses|recommend\w*|verres|lentes) ?: ?)(?:verres |lentes )?(?:progres+i[fv]\w*|varifocals?|gleitsicht\w*|遠近両用|累進|渐进|漸進)(?: lens| lenses| glasses)?(?: recommended|: yes)?\.?$/;

export const isContactLensBrand = (name) => new RegExp(KNOWN_BRAND, 'i').test(name);

const tidyName = (name) => limitCharacters(name.trim(), FULL_NAME_LIMIT);

/** A line without the contact lens brands in it, whose numbers and words would be taken for values, and those brands. */
export function takeBrands(line) {
  const brands = [];
  const rest = line.replace(/¤/g, '#').replace(BRAND, (_, name) => {
    brands.push(tidyName(name.replace(/[ :/–-]+$/, '')));
    return ' ¤ ';
  });
  return {rest, brands};
}

/** The prescriber, as `{value, at}`: the name after its label, or else a doctor's name that starts a line. */
export function readPrescriber(lines) {
  const labelled = lines.map(({text, at}) => [PRESCRIBER_LABEL.exec(text.trim())?.[1].split(/\t| {2}/)[0], at]);
  const titled = lines.map(({text, at}) => [DOCTOR.test(text.trim()) && NAME.exec(text.trim())?.[0], at]);
  const [name, at] = [...labelled, ...titled].find(([one]) => one && !/^Dra?\.? ?$/i.test(one)) ?? [];
  return name ? {value: tidyName(name.replace(REGISTER, '').replace(/['’]s ?$/, '')), at: [at]} : null;
}

/** The line that orders progressive lenses. They must be a clause of their own, and not one of a list of choices. */
export const progressiveLine = (lines) =>
  lines.find(({plain}) => PROGRESSIVE.test(plain) && !/bifocal|single|\b(?:not?|previous|old|current)\b/.test(plain));
