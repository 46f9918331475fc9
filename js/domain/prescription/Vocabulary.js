import TRANSLATED from '../../../json/paperWords.json';
import {plainText} from '../text/PlainText';

// What papers say that the app's own translations do not: short forms, Latin, and the words of the other fields.
// A term that ends in ? is an everyday word or an initial too, so among other words it counts only beside a value.
const TERMS = {
  eye: {
    rightEye: `od, oculus dexter, right eye, right lens, rt?, re?, r?, oeil droit, verre droit, droite?, rechtes auge,
      auge rechts, ojo derecho, der?, dcho?, olho direito, dir?, dx, rechteroog, rechter?, 右眼, 右目, 우, 오른쪽, правый глаз`,
    leftEye: `os?, oculus sinister, left eye, left lens, lt?, le?, l?, og?, oeil gauche, verre gauche, linkes auge,
      auge links, oi?, ojo izquierdo, izq?, izdo?, oe?, olho esquerdo, esq?, sx, linkeroog, linker?, 左眼, 左目, 좌, 왼쪽, левый глаз`,
    both: `ou?, r&l, both eyes, each eye, both?, be?, odg, deux yeux, beide augen, beidseitig, beidseits, bds, ao?,
      ambos ojos, ambos os olhos, ambos olhos, ambos?, 両眼, 両目, 双眼, 雙眼, 两眼`,
  },
  label: {
    sph: `sph, sphere, spherical, pwr, pow?, s?, p?, spherique, sphaere, sphärisch, esf, esférica, poder?, graduación?,
      sfero, сф, 球镜度数, 球镜度, 球鏡, 光度, 屈光度`,
    cyl: `cyl, cylinder, cylindrical, cyl power, cylinder power, cy?, c?, zyl, cil, cilíndrica, цил, 円柱度数, 円柱, 乱視,
      柱镜度数, 柱镜度, 柱鏡, 柱面, 散光度数, 閃光, 난시`,
    axis: `axis, ax, axs, x?, ×?, *?, @?, a?, at?, axe, achse, ach, achslage, eje, eixo, 円柱軸, 軸角度, 軸, 散光轴位,
      散光轴向, 轴向, 轴度, 轴, 軸位`,
    add: `add, ap?, addition, add power, nahzusatz, zusatz, adic, 加入, 附加度数, 近附加, 加光`,
    prism: `prism, prisms, pr?, prisme, prisma, pris, prizma, pryzma, pryzmat, призма, πρίσμα, 프리즘, プリズム, 三棱镜, 棱镜度, 棱镜, 稜鏡`,
    base: `base?, b?, basis?, bas?, baza?, direction?, 基底方向, 基底, ベース, 底向, 底?`,
    baseCurve: `bc, base curve, basecurve, bozr, rayon de courbure, rayon, courbure, basiskurve, radius, curva base, cb?,
      radio?, curvatura, ベースカーブ, 基弧`,
    diameter: `dia, diam, diameter, diamètre, durchmesser, diámetro, 直径, 直徑, サイズ`,
    vertexMm: `vertex, vertex distance, back vertex distance, vd, bvd, distance verre oeil, dvo, hsa,
      hornhautscheitelabstand, distancia al vértice, distancia vértice, distância ao vértice, vértice, 頂点間距離, 頂間距離,
      镜眼距`,
    pd: `pd, ipd, pupillary distance, pupil distance, interpupillary distance, ep, eip, écart?, écarts?,
      écarts pupillaires, écart interpupillaire, distance pupillaire, distance interpupillaire, pupillenabstand,
      augenabstand, dp, dpp, dip, dnp, distancia interpupilar, distancia nasopupilar, distanza interpupillare, kcđt, рмц, рц, 瞳孔距離, 瞳孔距离`,
    other: `va, acuity, visual acuity, bcva, height, seg height, seg ht, qty, quantity, av, acuité, hauteur, visus, vcc,
      höhe, agudeza visual, altura, acuidade visual, 矯正視力, 裸眼視力, 視力, 矫正视力, 裸眼视力, 视力, 瞳高`,
  },
  section: {
    far: `distance?, dist, даль, far?, dv, vl, loin?, ferne, fern, f?, lejos?, lejana, longe?, lontano?, 遠用, 远用, 远?, 遠?`,
    near: `near?, близь, reading?, read?, nv, vp, près?, lecture?, nähe, naehe, nah?, cerca?, cercana, lectura?, perto?, leitura?,
      vicino?, 近用, 近?`,
    middle: `intermediate, inter, int?, computer?, office?, occupational?, vdu, vi?, intermédiaire, intermedia, intermedio, intermediário, 中間, 中用`,
  },
  base: {
    in: `bi, in, nasal, nasale, interne, innen, interna, interno, dentro, adentro, 内方, 内, 內, 向内`,
    out: `bo, out, temporal, temporale, externe, außen, externa, externo, fuera, afuera, fora, 外方, 外, 向外`,
    up: `bu, up, supérieure, sup, haut, oben, superior, arriba, cima, 上方, 上, 向上`,
    down: `bd, down, dn, inférieure, inf, bas, unten, inferior, abajo, baixo, 下方, 下, 向下`,
  },
  level: {
    LOW: `low?, lo?, basse?, niedrig?, baja?, baixa?`,
    MID: `mid?, med?, medium?, moyenne?, mittel?, media?`,
    HIGH: `high?, hi?, hgh?, haute?, hoch?, alta?`,
  },
  zero: {0: `plano, plan?, pl?, pln, plana?, neutro?, neutre?, ∞, 平光`},
  balance: {bal: `bal?, balance?, balance lens, équilibre?, ausgleichsglas, ausgleich?, バランス, 平衡`},
  blank: {none: `n/a, none?, nil?, なし, 无, 無`},
  unit: {
    sph: `ds, dsph`,
    cyl: `dc, dcyl`,
    axis: `°, deg, degrees, degrés, grad, grados, graus`,
    prism: `δ, ∆, △, ^, pdpt, prdpt, cm/m, prism diopters, prism dioptres`,
    cm: `cm, см, 厘米, 公分, センチ, سم`,
  },
  kind: {
    glasses: `spectacle, spectacles, eyeglass, eyeglasses, brillenverordnung, brillenrezept, brillenpass, 眼镜`,
    contacts: `contact lenses, contact lens, cl, lentilles de contact, lentes de contacto, kontaktlinsenpass,
      kontaktlinsen, lentilles, lentillas, lentes de contato, コンタクト, コンタクトレンズ, 隐形眼镜, 隱形眼鏡`,
  },
  filler: {
    none: `mm, мм, 毫米, 公釐, ミリ, مم, ملم, dpt, dptr, дптр, diopter, diopters, dioptre, dioptres, dioptrien, dioptrías, eye,
      eyes, rx, prescription, your, soft, vision, lens, for, is, of, with, and, horizontal, vertical, horiz, vert, only,
      millimeters, millimetres, bifocal, multifocal, progressive, varifocal, progressifs, recommended,
      my, patient, measured, single, dual, total, mono, monocular, binocular, h, v, oeil, de, et, avec, seulement, ordonnance, auge, mit, und, nur, rezept, ojo,
      para, con, y, solo, receta, olho, visão, com, apenas, receita, occhio, per, oko, oog, öga, øye, øje, silmä, szem, göz,
      眼别, 单眼, 片眼, 眼, 処方箋, 处方`,
  },
};

/** The words that a date's label is made of. A `bare` one names no date in particular. */
export const DATE_TERMS = {
  issueDate: `${TRANSLATED.date.issueDate}, issue, issued, exam, examination, examined, test, tested, prescribed, written,
    refraction, examen, émission, ausgestellt, ausstellungsdatum, emisión, emissão, exame, 発行, 処方日, 検査, 验光, 检查, 검사일`,
  expiryDate: `${TRANSLATED.date.expiryDate}, exp, expires, expiry, expiration, expire, valid until, valid till, valid to,
    valid through, valid thru, valable jusqu’au, ablaufdatum, validade, válida hasta, válido hasta, válida até,
    vencimiento, vence, caducidad, scadenza, 有効期限, 使用期限, 有效期至, 有效期`,
  bare: 'date, dated, datum, fecha, data, дата, tarih, 日付, 日期, 年月日, 日',
  filler: 'this, your, the, rx, prescription, ordonnance, eye, sight, is, of, on, de, du, la, le, am',
};

const meaningsOf = (type, values, allWeak) =>
  Object.entries(values).flatMap(([value, list]) =>
    list
      .split(/,\s+/)
      .map((term) => [plainText(term.replace('?', '')), {type, value, weak: allWeak || term.endsWith('?')}]),
  );

/** What each term means: `{type, value, weak}`. Any translated word may be an everyday one in some other language. */
export const VOCABULARY = new Map([
  ...['eye', 'label', 'section', 'base', 'kind'].flatMap((type) => meaningsOf(type, TRANSLATED[type], true)),
  ...Object.entries(TERMS).flatMap(([type, values]) => meaningsOf(type, values, false)),
]);

/** A letter of a script that puts spaces between words. Korean is matched in its decomposed letters. */
export const LETTER = '[a-z\\u0370-\\u0dff\\u1100-\\u11ff]';
export const anyOf = (terms) =>
  `(?:${terms
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replace(/[*^.]/g, '\\$&')})`;
/** A pattern for any term. It takes the longest, and never the start of a longer word. */
export const TERM = `${anyOf([...VOCABULARY.keys()])}(?!(?<=${LETTER})${LETTER})`;
