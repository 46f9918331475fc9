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
const DOCTOR = /^((?:Dra?|Docteur)\b\.? ?\p{L}[\p{L} .'’-]+)/u;

/** The register's initials that stand between a doctor's name and their number. */
const REGISTER = / +(?:CRM|CRO|RPPS|ADELI|GOC|NPI|Lic|Col)\b.*/;

const tidyName = (name) => limitCharacters(name.trim(), FULL_NAME_LIMIT);

/** A line without the contact lens brands in it, whose numbers and words would be taken for values, and those brands. */
export function takeBrands(line) {
  const brands = [];
  const rest = line.replace(BRAND, (_, name) => {
    brands.push(tidyName(name.replace(/[ :/–-]+$/, '')));
    return ' ¤ ';
  });
  return {rest, brands};
}

export function readPrescriber(lines) {
  const first = (pattern) => lines.map((line) => pattern.exec(line.trim())?.[1]).find(Boolean);
  const name = first(PRESCRIBER_LABEL) ?? first(DOCTOR);
  return name ? tidyName(name.split(/\t| {2}/)[0].replace(REGISTER, '')) : null;
}
