export {exportBackup, restoreBackup} from './Backup';
export {newId} from './NewId';
export {deleteMeasurement, saveMeasurement, saveTypedPd, updateMeasurement} from './Measurements';
export {deletePrescription, savePrescription, setReminderIds} from './Prescriptions';
export {
  addProfile,
  deleteProfile,
  editProfile,
  finishOnboarding,
  renameProfile,
  setCalibration,
  updateSettings,
} from './Profiles';
export {undoDelete} from './PhotoRecords';
export {rescaleLatestScan} from './Rescale';
export {entitlementChanged} from './Reducers';
export {
  selectActiveProfile,
  selectEntitlement,
  selectMeasurementById,
  selectMeasurements,
  selectPrescriptionById,
  selectPrescriptions,
  selectProfileById,
  selectProfiles,
  selectSettings,
} from './Selectors';
export {openStore} from './Store';
