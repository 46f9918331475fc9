import bidiFactory from 'bidi-js';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {reportLanguage} from '../../../../tools/report/language';
import {currentPd} from '../../optics/CurrentPd';
import {buildOrder} from '../../order/Order';
import {shareTextOf} from '../ShareText';

const bidi = bidiFactory();
const seen = (line, page) =>
  bidi.getReorderedString(line, bidi.getEmbeddingLevels(line, page)).replace(/[\u200e\u200f\u2066-\u2069]/g, '');

describe.each(['ar', 'he', 'fa', 'ur'])('text shared in %s', (tag) => {
  test.each(['ltr', 'rtl'])("keeps each eye's signs ahead of its numbers in an app that runs %s", (page) => {
    const profile = makeProfile();
    const pd = currentPd([makeMeasurement()], profile, '2026-04-01');
    const records = {profile, pd, prescription: makePrescription({frame: {lensWidthMm: 52, bridgeMm: 18, armMm: 140}})};
    const lines = shareTextOf(buildOrder({...records, today: '2026-04-01'}), reportLanguage(tag)).split('\n');
    const [right, left] = ['(OD)', '(OS)'].map((eye) => lines.find((line) => line.includes(eye)));
    for (const value of ['-1.25', '-0.50', '90°', '(OD)']) {
      expect(seen(right, page)).toContain(value);
    }
    expect(seen(left, page)).toContain('-1.50');
    expect(
      seen(
        lines.find((line) => line.includes('140')),
        page,
      ),
    ).toMatch(/52.18.140/);
  });
});
