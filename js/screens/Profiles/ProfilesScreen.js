import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {BackupStatus} from '../../components/record/BackupStatus';
import {useBackup} from '../../components/record/useBackup';
import {ConfirmDialog} from '../../components/ui/ConfirmDialog';
import {IconButton} from '../../components/ui/IconButton';
import {Initials} from '../../components/profile/Initials';
import {NameSheet} from '../../components/profile/NameSheet';
import {ProfileDetailsSheet} from '../../components/profile/ProfileDetailsSheet';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Row} from '../../components/ui/Row';
import {Screen} from '../../components/ui/Screen';
import {Sheet} from '../../components/ui/Sheet';
import {showSaveError} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {lacksOwnScale} from '../../domain/optics/ScaleMethods';
import {closeScreens} from '../../hooks/useShownRecord';
import {useFormat} from '../../i18n';
import {
  addProfile,
  deleteProfile,
  renameProfile,
  selectActiveProfile,
  selectProfiles,
  updateSettings,
} from '../../state';
import {border, colors, space} from '../../theme';

/** Whether a screen was opened for one of these profiles or records. A scan that is not yet saved can go to another. */
const isAbout =
  (ids) =>
  ({name, params}) =>
    name !== 'result' && ids.includes(params?.id ?? params?.profileId);

export function ProfilesScreen({navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const active = useSelector(selectActiveProfile);
  const [{task, profile}, setAsked] = useState({});
  const close = () => setAsked({});
  const {sendOne, ...backup} = useBackup();
  const isLast = profiles.length === 1;

  const remove = () => {
    close();
    dispatch(deleteProfile(profile.id)).then((ids) => navigation.dispatch(closeScreens(isAbout(ids))), showSaveError);
  };
  const send = () => {
    close();
    sendOne(profile.id);
  };
  const footer = (
    <>
      <BackupStatus {...backup} testID="profiles.backup" />
      <PillButton icon="plus" label={t('profiles.add')} onPress={() => setAsked({task: 'add'})} testID="profiles.add" />
    </>
  );
  return (
    <Screen title={t('profiles.title')} footer={footer}>
      {profiles.map((each) => (
        <Panel key={each.id} quiet={each.id !== active.id} style={styles.panel} testID="profiles.panel">
          <Row
            label={each.name}
            detail={lacksOwnScale(each) ? null : t('profiles.calibrated')}
            leading={<Initials name={each.name} />}
            selected={each.id === active.id}
            onPress={() => dispatch(updateSettings({activeProfileId: each.id})).catch(showSaveError)}
            testID="profiles.row"
          />
          <Row
            icon="card-account-details-outline"
            label={each.fullName ?? t('profiles.details')}
            detail={each.birthDate && format.date(each.birthDate)}
            onPress={() => setAsked({task: 'details', profile: each})}
            testID="profiles.details"
          />
          <Row
            icon="target"
            label={t('calibration.title')}
            onPress={() => navigation.navigate('calibration', {profileId: each.id})}
            testID="profiles.improve"
          />
          <View style={styles.actions}>
            <IconButton
              icon="share-variant-outline"
              label={t('profiles.send', {name: each.name})}
              disabled={Boolean(backup.running)}
              onPress={() => setAsked({task: 'send', profile: each})}
              testID="profiles.send"
            />
            <IconButton
              icon="pencil-outline"
              label={t('profiles.rename', {name: each.name})}
              onPress={() => setAsked({task: 'rename', profile: each})}
              testID="profiles.rename"
            />
            <IconButton
              icon="delete-outline"
              color="danger"
              label={t('profiles.delete', {name: each.name})}
              disabled={isLast}
              onPress={() => setAsked({task: 'delete', profile: each})}
              testID="profiles.delete"
            />
          </View>
        </Panel>
      ))}
      {isLast ? (
        <Txt color="secondary" center>
          {t('profiles.last')}
        </Txt>
      ) : null}
      {task === 'add' ? (
        <NameSheet
          title={t('profiles.add')}
          onSave={(name, details) => dispatch(addProfile(name, details))}
          onClose={close}
        />
      ) : null}
      {task === 'rename' ? (
        <NameSheet
          title={t('profiles.rename', {name: profile.name})}
          initialName={profile.name}
          onSave={(name) => dispatch(renameProfile(profile.id, name))}
          onClose={close}
        />
      ) : null}
      {task === 'details' ? (
        <ProfileDetailsSheet profile={profile} title={t('profiles.details')} onSaved={close} onClose={close} />
      ) : null}
      {task === 'send' ? (
        <Sheet visible title={t('profiles.send', {name: profile.name})} onClose={close} testID="send">
          <Txt>{t('profiles.sendText')}</Txt>
          <Txt color="secondary">{t('backup.keepPrivate')}</Txt>
          <PillButton icon="share-variant-outline" label={t('common.share')} onPress={send} testID="confirm.yes" />
        </Sheet>
      ) : null}
      {task === 'delete' ? (
        <ConfirmDialog
          visible
          title={t('profiles.delete', {name: profile.name})}
          text={t('profiles.deleteText')}
          onConfirm={remove}
          onCancel={close}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, paddingVertical: space.sm},
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    borderTopWidth: border.thin,
    borderColor: colors.hairline,
  },
});
