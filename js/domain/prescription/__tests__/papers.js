// Prescriptions as they are pasted. An eye is written 'sph cyl axis add', with _ for a blank, or as its fields.
const USUAL = ['-2 -0.5 180', '-1.75 -0.25 170'];
const WITH_ADD = ['-2 -0.5 180 2', '-1.75 -0.25 170 2'];
const SPHERE_LEFT = ['-2 -0.5 180', '-1.75'];
const BOX = {baseCurve: 8.6, diameter: 14.2};

export const PAPERS = [
  [
    'OD -2.00 -0.50 x 180\nOS -1.75 DS\nADD +2.00 OU\nPD 31.5/32',
    '-2 -0.5 180 2',
    '-1.75 _ _ 2',
    {farPdMm: 63.5, rightPdMm: 31.5, leftPdMm: 32},
  ],
  ['OD -2.00 -0.50 x 180 / OS -1.75 DS / ADD +2.00 OU / PD 31.5/32', '-2 -0.5 180 2', '-1.75 _ _ 2', {rightPdMm: 31.5}],
  ['R: sph -1,25 cyl -0,75 Achse 10°\nL: sph +0,50', '-1.25 -0.75 10', '0.5'],
  ['OD +1,00 (-0,50) 90°\nOG (-0,25 à 100°) +0,75', '1 -0.5 90', '0.75 -0.25 100'],
  [
    'SPH CYL AXIS PRISM BASE\nRight -3.00 -1.00 170 1.5 IN\nLeft -2.75 2 UP',
    {sph: -3, cyl: -1, axis: 170, horizontalPrism: 1.5, horizontalBase: 'in'},
    {sph: -2.75, verticalPrism: 2, verticalBase: 'up'},
  ],

  // English
  ['RE -2.00/-0.50x180 LE -1.75/-0.25x170', ...USUAL],
  ['O.S. -1.75 -0.25 170\nO.D. -2.00 -0.50 180', ...USUAL],
  ['R -2.00DS/-0.50DC x 180 6/6\nL -1.75DS 6/9', ...SPHERE_LEFT],
  ['OD -200 -050 x180\nOS -175 sph', ...SPHERE_LEFT],
  ['OD: -2.00 sph -0.50 cyl axis 180\nOS: -1.75 sph', ...SPHERE_LEFT],
  ['OD -2.00-0.50x180 +2.00 add\nOS -1.75-0.25x170 +2.00 add', ...WITH_ADD],
  ['OD -2.00 -0.50 x 180 OS -1.75 -0.25 x 170 Add +2.00', ...WITH_ADD],
  ['-2.00 -0.50 x 180 OD\n-1.75 -0.25 x 170 OS', ...USUAL],
  ['OD,-2.00,-0.50,180\nOS,-1.75,-0.25,170', ...USUAL],
  ['- OD - -2.00 -0.50 @ 180\n- OS - -1.75', ...SPHERE_LEFT],
  ['OD plano D -0.50 D x 90\nOS minus 1.75', '0 -0.5 90', '-1.75'],
  ['OD -2.00\nOS -1.75\nAdd +2.00 (right eye only)', '-2 _ _ 2', '-1.75'],
  ['OD -2.00 -0.50 180\nOS -1.75 -0.25 170\n+2.00 ADD', ...WITH_ADD],
  ['OD -2.00\n-0.50\n180\nOS -1.75\n-0.25\n170', ...USUAL],
  ['OD -2.00 -0.50 x 180 (right)\nOS -1.75 (left)', ...SPHERE_LEFT],
  ['OU -1.50', '-1.5', '-1.5'],
  ['OD plano -0.75 x 090\nOS BAL', '0 -0.75 90', {balance: true}],
  ['OD -2.00 0.00 0\nOS -1.75 0.00 180', '-2', '-1.75'],
  ['OD -2.00', '-2', ''],
  ['OD cyl -0.75 axis 90\nOS SPH: CYL: -0.50 AXIS: 80', '_ -0.75 90', '_ -0.5 80'],
  [
    'Right eye (OD)\nSphere (SPH): -2.00\nCylinder (CYL): -0.50\nAxis: 180\n\nLeft eye (OS)\nSphere (SPH): -1.75\nCylinder (CYL): SPH\nAxis:\n\nAdd: +2.00',
    '-2 -0.5 180 2',
    '-1.75 _ _ 2',
  ],
  ['Sphere: OD -2.00 OS -1.75\nCylinder: OD -0.50 OS -0.25\nAxis: OD 180 OS 170\nAdd: OD +2.00 OS +2.00', ...WITH_ADD],
  ['Your right eye is -2.00 with a cylinder of -0.50 at 180, and your left eye is -1.75.', ...SPHERE_LEFT],
  [
    'OD -2.00 2Δ BO 1Δ BU\nOS -1.75 prism 1.5 base down',
    {sph: -2, horizontalPrism: 2, horizontalBase: 'out', verticalPrism: 1, verticalBase: 'up'},
    {sph: -1.75, verticalPrism: 1.5, verticalBase: 'down'},
  ],
  ['OD +2.00 reading\nOS +2.25 reading', '2', '2.25', {purpose: 'reading'}],
  [
    'OD -2.00\nOS -1.75\nNear add +2.00\nIntermediate add +1.00\nBVD 12 mm\nDistance PD 62 Near PD 59',
    {sph: -2, add: 2, intermediateAdd: 1},
    {sph: -1.75, add: 2, intermediateAdd: 1},
    {vertexMm: 12, farPdMm: 62, nearPdMm: 59},
  ],

  // Tables
  ['\tSPH\tCYL\tAXIS\tADD\nOD\t-2.00\t\t\t+2.00\nOS\t\t-0.25\t170\t+2.00', '-2 _ _ 2', '_ -0.25 170 2'],
  [
    '| Eye | Sph | Cyl | Axis | Add | PD |\n|---|---|---|---|---|---|\n| **OD** | -2.00 | -0.50 | 180 | 2.00 | 31 |\n| **OS** | -1.75 | SPH | | 2.00 | 32 |',
    '-2 -0.5 180 2',
    '-1.75 _ _ 2',
    {rightPdMm: 31, leftPdMm: 32},
  ],
  ['Rx Sphere Cylinder Axis Prism Add\nOD -2.00 -0.50 180 +2.00\nOS -1.75 — — — +2.00', '-2 -0.5 180 2', '-1.75 _ _ 2'],
  ['Right Left\nSPH -2.00 -1.75\nCYL -0.50 -0.25\nAXIS 180 170\nADD +2.00 +2.00\nPD 63', ...WITH_ADD, {farPdMm: 63}],
  ['\tOS\tOD\nSPH\t-1.75\t-2.00\nCYL\t\t-0.50\nAXIS\t\t180', ...SPHERE_LEFT],
  ['OD OS\nSPH -2.00 -1.75\nCYL -0.50 DS\nAXIS 180', ...SPHERE_LEFT],
  [
    'Right Left\nSph Cyl Axis Prism Base Sph Cyl Axis Prism Base\nDistance -2.00 -0.50 180 -1.75 -0.25 170\nNear Add +2.00 +2.00',
    ...WITH_ADD,
  ],
  [
    'SPH CYL AXIS VA\nR Distance -2.00 -0.50 180 6/6\nNear plano -0.50 180 N5\nL Distance -1.75 -0.25 170 6/6\nNear +0.25 -0.25 170 N5',
    ...WITH_ADD,
  ],
  ['Right eye\nSPH CYL AXIS\n-2.00 -0.50 180\nLeft eye\nSPH CYL AXIS\n-1.75', ...SPHERE_LEFT],
  ['SPH\nCYL\nAXIS\nADD\nOD\n-2.00\n-0.50\n180\n+2.00\nOS\n-1.75\n-0.25\n170\n+2.00', ...WITH_ADD],
  ['OD\nOS\nSPH\n-2.00\n-1.75\nCYL\n-0.50\n-0.25\nAXIS\n180\n170', ...USUAL],
  ['OD\nSPH\n-2.00\nCYL\n-0.50\nAXIS\n180\nOS\nSPH\n-1.75\nCYL\nAXIS', ...SPHERE_LEFT],
  ['OD\n-2.00\n-0.50\n180\nOS\n-1.75\nDS\nPD\n62', ...SPHERE_LEFT, {farPdMm: 62}],

  // French
  [
    'Dr Claire Martin\n12 rue de la Paix, 75002 Paris\nTél. 01.42.68.53.00\nParis, le 14 mars 2026\nUne paire de lunettes, verres progressifs\nŒil droit : -2,00 (-0,50 à 180°)\nŒil gauche : -1,75 (170° -0,25)\nAddition : +2,00\nÉcart pupillaire : 62 mm',
    ...WITH_ADD,
    {issueDate: '2026-03-14', prescriber: 'Dr Claire Martin', purpose: 'progressive', farPdMm: 62},
  ],
  [
    'Vision de loin\nOD : -2,00 (-0,50) 180°\nOG : -1,75 (-0,25) 170°\nVision de près\nOD : plan (-0,50) 180°\nOG : +0,25 (-0,25) 170°',
    ...WITH_ADD,
  ],
  ['D : - 2,00 (- 0,50) 180°\nG : - 1,75\nEP OD 31 OG 32', ...SPHERE_LEFT, {rightPdMm: 31, leftPdMm: 32}],
  ['OD -2,00 (-0,50) 180°\nOG -1,75 (-0,25) 170°\nAdd +2,00 ODG', ...WITH_ADD],

  // German
  [
    'Brillenpass\nMo-Fr 9.00 - 18.00 Uhr\nSphäre Zylinder Achse Prisma Basis HSA\nF R -2,00 -0,50 180 14\nL -1,75 -0,25 170 14\nN R 0,00 -0,50 180\nL +0,25 -0,25 170\nDatum: 14.03.2026',
    ...WITH_ADD,
    {issueDate: '2026-03-14', vertexMm: 14},
  ],
  ['RA: sph. -2,00 dpt cyl. -0,50 dpt A 180°\nLA: sph. -1,75 dpt', ...SPHERE_LEFT],
  [
    'rechts sph -2,00 Prisma 2 Basis 0°\nlinks sph -1,75 Prisma 2 Basis 0°',
    {sph: -2, horizontalPrism: 2, horizontalBase: 'in'},
    {sph: -1.75, horizontalPrism: 2, horizontalBase: 'out'},
  ],

  // Spanish and Portuguese
  [
    'Óptica Sol, C/ Mayor 12, 28013 Madrid\nTel. +34 912 345 678\nEje Cil. Esf.\nO.D. 180º -0,50 -2,00\nO.I. 170º -0,25 -1,75\nAdición: 2,00\nDIP 62\nTotal 120,00 €',
    ...WITH_ADD,
    {farPdMm: 62},
  ],
  ['Ojo derecho: Esf -2.00 Cil -0.50 Eje 180\nOjo izquierdo: Esf -1.75', ...SPHERE_LEFT],
  ["OD: -2'00 esf -0'50 cil a 180°\nOI: -1'75 esf", ...SPHERE_LEFT],
  [
    'R. das Flores, 120\nOi Maria, segue a receita.\nEsférico Cilíndrico Eixo DNP\nPara longe\nOD -2,00 -0,50 180° 31\nOE -1,75 -0,25 170° 31,5\nPara perto\nAdição +2,00 AO\nValidade: 25/03/2027',
    ...WITH_ADD,
    {leftPdMm: 31.5, expiryDate: '2027-03-25'},
  ],

  // Japanese and Chinese
  [
    '眼鏡処方箋\n山田 太郎 様\n〒150-0001 東京都渋谷区1-2-3\n右 Ｓ－２．００Ｄ　Ｃ－０．５０Ｄ　Ａｘ１８０°\n左 Ｓー１．７５Ｄ\n瞳孔間距離 ６２ｍｍ\n発行日 令和8年3月14日',
    ...SPHERE_LEFT,
    {farPdMm: 62, issueDate: '2026-03-14'},
  ],
  [
    '球面(SPH) 円柱(CYL) 軸(AXIS) 加入度\n右眼(R) -2.00 -0.50 180 +2.00\n左眼(L) -1.75 -0.25 170 +2.00\n03-1234-5678',
    ...WITH_ADD,
  ],
  ['右：球面 -2.00 円柱 -0.50 軸 180\n左：球面 -1.75\n3300円', ...SPHERE_LEFT],
  ['右眼度数-200，散光-50，轴位180；左眼度数-175', ...SPHERE_LEFT],
  ['R S-2.00C-0.50A180\nL S-1.75', ...SPHERE_LEFT],
  [
    '姓名：左明 电话 13812345678\n球镜 柱镜 轴位 矫正视力\n右眼 -2.00 -0.50 180 1.0\n左眼 -1.75 5.0\n瞳距：62\n验光日期：2026年3月14日',
    ...SPHERE_LEFT,
    {farPdMm: 62, issueDate: '2026-03-14'},
  ],
  ['右眼：球镜-200度，柱镜-50度，轴位180；左眼：近视175度', ...SPHERE_LEFT],
  ['右：-2.00DS/-0.50DC×180\n左：平光', '-2 -0.5 180', '0'],

  // Contact lenses
  [
    'OD Biofinity Toric Multifocal BC 8.6 DIA 14.2 PWR -2.00 CYL -0.75 AXIS 180 ADD +2.00 D\nOS Biofinity Multifocal BC 8.6 DIA 14.2 PWR -1.75 ADD +2.00N',
    {...BOX, sph: -2, cyl: -0.75, axis: 180, add: 2, addDesign: 'D', brand: 'Biofinity Toric Multifocal'},
    {...BOX, sph: -1.75, add: 2, addDesign: 'N', brand: 'Biofinity Multifocal'},
    {kind: 'contacts'},
  ],
  [
    'Brand: 1-Day Acuvue Moist\nPower BC DIA Add\nRight -2.00 8.6 14.2 HIGH\nLeft -1.75 8.6 14.2 Med',
    {...BOX, sph: -2, addLevel: 'HIGH', brand: '1-Day Acuvue Moist'},
    {...BOX, sph: -1.75, addLevel: 'MID', brand: '1-Day Acuvue Moist'},
  ],
  ['R 8.6/-2.00/14.2\nL D -1.75 BC 8.6 Ø 14.2', {...BOX, sph: -2}, {...BOX, sph: -1.75}],
  ['OD -2.00\nOS -1.75\nBC 8.6 DIA 14.2', {...BOX, sph: -2}, {...BOX, sph: -1.75}],

  // What stands around a prescription
  [
    'RE: Your prescription\nHi Al,\nJane Lee, OD\nLic. OD 12345\n100 Left Bank Rd, Suite 180\n+1 (555) 123-4567\nDOB: 03/25/1980\nExam date: March 14, 2026 Expires: 03/14/2028\nOD -2.00 -0.50 x 180\nOS -1.75 DS\nVA OD 20/20 OS 20/25\nAdd 2 drops daily.\nNot valid for contact lenses.\nJ. Lee, O.D.\n555-0100\n1',
    ...SPHERE_LEFT,
    {kind: 'glasses', issueDate: '2026-03-14', expiryDate: '2028-03-14'},
  ],
  [
    'Date: 03/04/2026\nExpires 2028-04-03\nOD -2.00\nOS -1.75',
    '-2',
    '-1.75',
    {issueDate: null, expiryDate: '2028-04-03'},
  ],
  ['R: -2.00DS/-0.50DC×180→1.0\nL: -1.75DS/-0.25DC×170→1.0', ...USUAL],
  ['R: -2.00DS/-0.50DC×180=1.5\nL: -1.75DS→0.8', ...SPHERE_LEFT],
  ['OD -2,00 (-0,50) 180° 10/10 P2\nOG -1,75 (-0,25) 170° 9/10 P2', ...USUAL],
  ['球面 円柱 軸\n右 -2.00D -0.50D 180°\n左 -1.75D -0.25D 170°', ...USUAL],
  ['球镜 散光 轴位\n右眼 -2.00 -0.50 180\n左眼 -1.75 -0.25 170', ...USUAL],
  ['OD -2,00 -0,50 180\nOE -1,75 -0,25 170\nDr. João Souza CRM 12345', ...USUAL, {prescriber: 'Dr. João Souza'}],
];

export const REFUSED = [
  // An acuity or an add.
  ['R -2.00 -0.50 180 1.0\nL -1.75 -0.25 170 1.0', 'unclear'],
  ['', 'nothing'],
  ['See you on Monday at 10.30', 'nothing'],
  ['-2.00 -0.50 x 180', 'noEye'],
  ['SPH CYL AXIS\n-2.00 -0.50 180\n-1.75 -0.25 170', 'noEye'],
  ['Dr Lee, OD\nSPH -2.00', 'noEye'],
  ['La sphère est de -2,00', 'noEye'],
  ['OD -2.00 -0.50 x 180\n+1.75', 'noEye'],
  ['OD -2.00\nQS -1.75', 'noEye'],
  ['OD OS\nSPH -2.00 -1.75\nCYL -0.50\nAXIS 180', 'noEye'],
  ['OD -2.00\nOS -1.75\nPrism 2 BI', 'noEye'],
  ['OD -2.00\nOD -2.25\nOS -1.75', 'conflict'],
  ['OD -2.00 -0.50 x 180\nOD -2.00\nOS -1.75', 'conflict'],
  ['Distance OD -2.00 -0.50 x 180\nNear OD +2.00', 'conflict'],
  ['OD 2.00\nOS -1.75', 'sign'],
  ['OD -2.00 0.50 x 180\nOS -1.75', 'sign'],
  ['OD sph -2.00 cyl 0.50 axis 180\nOS sph -1.75', 'sign'],
  ['OD sph -22.00\nOS sph -1.75', 'range'],
  ['OD -2.00 -0.50\nOS -1.75', 'unclear'],
  ['OD -0.50 x 90 -2.00\nOS -1.75', 'unclear'],
  ['OD -2.O0\nOS -1.75', 'unclear'],
  ['OD -2.00 -0.50 x 18O\nOS -1.75', 'unclear'],
  ['OD -2.00 -0.50 x 17S\nOS -1.75', 'unclear'],
  ['OD -2.00\nOS -l.75', 'unclear'],
  ['OD -2.00\nOS', 'unclear'],
  ['OD (+1.50 à l°) +15.00\nOS -1.75', 'unclear'],
  ['SPH CYL AXIS ADD\nOD +1.00 +0.75 B\nOS -1.75', 'unclear'],
  ['OD -2.00\nOS -1.75\nReading +2.00', 'unclear'],
  ['OD -2.00\nOS -1.75\nNear OD +2.00 OS +2.00', 'unclear'],
  ['OD -2.00 prism 2\nOS -1.75', 'unclear'],
  [`OD -2.00\n${'x'.repeat(5000)}`, 'tooLong'],
];
