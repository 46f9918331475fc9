import {toAsciiNumberText} from '../../text/Digits';
import {foldForSearch} from '../../text/Loosely';

const QUARTERS = {'¼': '.25', '½': '.5', '¾': '.75', '1/4': '.25', '1/2': '.5', '3/4': '.75'};
// "1½", and "1 1/2" where it is a prism's amount. Elsewhere a slash parts two values.
const FRACTIONS = [
  /(\d+|(?<![\d.,])\d )?([¼½¾])/g,
  /(?<![\d.,/])(\d[ -])?(1\/[24]|3\/4)(?= ?(?:$|[Δ∆△^]|(?:b[iuod]|base|up|down|in|out)\b))/gi,
];
const withDecimals = (text) =>
  FRACTIONS.reduce(
    (rest, fraction) => rest.replace(fraction, (_, whole = '0', part) => parseInt(whole, 10) + QUARTERS[part]),
    text,
  );

/** Text in the one spelling that the vocabulary is matched in: lower case, no accents, ASCII digits and signs. */
export const plainText = (text) =>
  foldForSearch(
    toAsciiNumberText(
      withDecimals(text)
        .replace(/[º˚]/g, '°')
        .replace(/(\d)[·‧'’](?=\d)/g, '$1.'),
    ),
  );

// English, French, German, Spanish, Portuguese, Japanese and Chinese, in that order.
// A term that ends in ? is an everyday word or an initial too, so it counts only beside values or other terms.
const TERMS = {
  eye: {
    rightEye: `od, oculus dexter, right eye, right lens, right?, rt?, re?, r?, oeil droit, verre droit, droit?, droite?,
      rechtes auge, auge rechts, rechts?, ra?, ojo derecho, derecho?, der?, dcho?, olho direito, direito?, dir?,
      右眼, 右目, 右?`,
    leftEye: `os?, oculus sinister, left eye, left lens, left?, lt?, le?, l?, og, oeil gauche, verre gauche, gauche?,
      linkes auge, auge links, links?, la?, li?, oi?, ojo izquierdo, izquierdo?, izq?, izdo?, oe?, olho esquerdo,
      esquerdo?, esq?, 左眼, 左目, 左?`,
    both: `ou?, both eyes, each eye, both?, be?, odg, deux yeux, beide augen, beidseitig, beidseits, bds, ao?,
      ambos ojos, ambos os olhos, ambos olhos, ambos?, 両眼, 両目, 双眼, 雙眼, 两眼`,
  },
  label: {
    sph: `sph, sphere, spherical, power?, pwr, pow?, s?, p?, spherique, puissance, sphäre, sphaere, sphärisch, stärke,
      esf, esfera, esférico, esférica, potencia, poder?, graduación?, grau?, 球面度数, 球面, 度数, 球镜度数, 球镜度, 球镜,
      球鏡, 球面度數, 度數, 光度, 屈光度`,
    cyl: `cyl, cylinder, cylindrical, cy?, c?, cylindre, zyl, zylinder, cil, cilindro, cilíndrico, cilíndrica, 円柱度数,
      円柱, 乱視度数, 乱視, 柱镜度数, 柱镜度, 柱镜, 柱鏡, 柱面, 散光度数, 散光度數, 散光, 閃光`,
    axis: `axis, ax, axs, x?, ×?, *?, @?, a?, at?, axe, achse, ach, achslage, eje, eixo, 乱視軸, 円柱軸, 軸度, 軸角度, 軸,
      散光轴位, 散光轴向, 轴位, 轴向, 轴度, 轴, 軸位`,
    add: `add, addition, ad?, nv add, nahzusatz, zusatz, adición, adic, adição, 加入度数, 加入度, 加入, 下加光, 下加, 附加度数,
      近附加, 加光`,
    prism: `prism, prisms, pr?, prisme, prisma, pris, プリズム, 三棱镜, 棱镜度, 棱镜, 稜鏡`,
    base: `base?, b?, basis?, bas?, direction?, 基底方向, 基底, ベース, 底向, 底?`,
    baseCurve: `bc, base curve, basecurve, bozr, rayon de courbure, rayon, courbure, basiskurve, radius, curva base, cb?,
      radio?, curvatura, ベースカーブ, 基弧`,
    diameter: `dia, diam, diameter, diamètre, durchmesser, diámetro, 直径, 直徑, サイズ`,
    vertexMm: `vertex, vertex distance, back vertex distance, vd, bvd, distance verre oeil, dvo, hsa,
      hornhautscheitelabstand, distancia al vértice, distancia vértice, distância ao vértice, vértice, 頂点間距離, 頂間距離,
      镜眼距`,
    pd: `pd, ipd, pupillary distance, pupil distance, interpupillary distance, ep, eip, écart pupillaire,
      écarts pupillaires, écart interpupillaire, pupillendistanz, pupillenabstand, augenabstand, dp, dip, dnp,
      distancia pupilar, distancia interpupilar, distancia nasopupilar, 瞳孔間距離, 瞳孔距離, 瞳孔距离, 瞳距`,
    nearPd: `npd`,
    other: `va, acuity, visual acuity, bcva, height, seg height, seg ht, qty, quantity, av, acuité, hauteur, visus, vcc,
      höhe, agudeza visual, altura, acuidade visual, 矯正視力, 裸眼視力, 視力, 矫正视力, 裸眼视力, 视力, 瞳高`,
  },
  section: {
    far: `distance?, dist, far?, dv, vl, loin?, ferne, fern, f?, lejos?, lejana, longe?, 遠用, 远用, 远?, 遠?`,
    near: `near?, reading?, read?, nv, vp, près?, lecture?, nähe, naehe, nah?, cerca?, cercana, lectura?, perto?, leitura?,
      近用, 近?`,
    middle: `intermediate, inter, int?, computer?, vdu, vi?, intermédiaire, intermedia, intermedio, intermediário, 中間, 中用`,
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
    degrees: `°, deg, degrees, degrés, grad, grados, graus`,
    du: `度`,
    prism: `δ, ∆, △, ^, pdpt, prdpt, cm/m, prism diopters, prism dioptres`,
    cm: `cm, 厘米`,
  },
  filler: {
    none: `mm, 毫米, dpt, dptr, diopter, diopters, dioptre, dioptres, dioptrien, dioptrías, eye, eyes, rx, vision, glasses,
      lens, for, is, of, with, and, horizontal, vertical, horiz, vert, only, seulement, nur, solo, apenas, mono, monocular, binocular, h, v, oeil, de, et, avec, lunettes, auge, mit, und, ojo,
      para, con, y, olho, visão, com, 眼别, 眼`,
  },
};

const meanings = Object.entries(TERMS).flatMap(([type, values]) =>
  Object.entries(values).flatMap(([value, terms]) =>
    terms.split(/,\s+/).map((term) => [plainText(term.replace('?', '')), {type, value, weak: term.endsWith('?')}]),
  ),
);

/** What each term means: `{type, value, weak}`. */
export const VOCABULARY = new Map(meanings);
