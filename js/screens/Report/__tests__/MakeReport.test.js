import {describePhones} from '../../../../test/describePhones';
import {asSeen, UPRIGHT_GRID} from '../../../../test/fakeJpeg';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {temporaryPhoto} from '../../../../test/seedPhone';
import {reportLanguage} from '../../../../tools/report/language';
import {A4} from '../../../domain/report/Paper';
import {keepPhoto} from '../../../platform/Photos';
import {makeReport} from '../MakeReport';
import {newPhone, readReport} from './support';

describePhones('makeReport', () => {
  beforeEach(newPhone);

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'embeds a 12-megapixel photo of orientation %i upright and smaller',
    async (orientation) => {
      const photo = {width: 4000, height: 3000, grid: UPRIGHT_GRID, orientation};
      const prescription = makePrescription({backPhotoUri: null});
      await keepPhoto(temporaryPhoto(photo), prescription.frontPhotoUri);
      const records = {profile: makeProfile(), measurement: makeMeasurement(), prescription};
      const report = {...records, paper: A4, today: '2027-01-06'};

      const {uri} = await makeReport({report, language: reportLanguage('en')});
      const size = orientation > 4 ? {width: 1350, height: 1800} : {width: 1800, height: 1350};
      expect(readReport(uri).photos).toEqual([{...size, grid: asSeen(photo).grid, orientation: 1}]);
    },
  );
});
