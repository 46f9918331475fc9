export {answerBackupJob, cancelBackupJob, dismissBackupOutcome, selectBackupJob} from './BackupJob';
export {eraseDamagedData, hasDamagedData} from './DamagedData';
export {exportBackup} from './ExportBackup';
export {newId} from './NewId';
export {deleteMeasurement, saveMeasurement, saveTypedPd, updateMeasurement} from './Measurements';
export {deletePrescription, replacePrescription, savePrescription, setReminderIds, setReplaced} from './Prescriptions';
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
export {entitlementChanged} from './Reducers';
export {restoreBackup} from './RestoreBackup';
export {saveOrderChoices} from './SaveOrderChoices';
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
export {markWrong, unmarkWrong} from './WrongPds';
