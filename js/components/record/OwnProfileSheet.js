import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {createNamer, nameKey} from '../../domain/records/ProfileNames';
import {limitCharacters, NAME_LIMIT} from '../../domain/text/Text';
import {answerBackupJob, selectBackupJob} from '../../state';
import {space} from '../../theme';
import {ButtonRow} from '../ui/ButtonRow';
import {Field} from '../ui/Field';
import {PillButton} from '../ui/PillButton';
import {Row} from '../ui/Row';
import {Sheet} from '../ui/Sheet';
import {Txt} from '../ui/Txt';

function Question({own, sender, profiles, suggestedId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [ownId, setOwnId] = useState(suggestedId);
  const [typedName, setTypedName] = useState('');
  const cancel = () => dispatch(answerBackupJob(null));

  // Someone else's "Me" needs another name on this device.
  const isOtherMe =
    sender &&
    sender.id !== ownId &&
    [own.name, t('onboarding.firstProfile')].map(nameKey).includes(nameKey(sender.name));
  const usualName =
    isOtherMe && createNamer([sender.name])(limitCharacters(sender.fullName ?? sender.name, NAME_LIMIT));
  const restore = () =>
    dispatch(answerBackupJob({ownId, senderName: isOtherMe && (nameKey(typedName) ? typedName.trim() : usualName)}));

  const option = ({item: {id, name, fullName}}) => (
    <Row
      label={name}
      detail={[fullName, id === sender?.id && t('backup.own.sender')].filter(Boolean).join('\n')}
      selected={id === ownId}
      onPress={() => setOwnId(id)}
      testID={`restore.own.${id ?? 'none'}`}
    />
  );
  const footer = (
    <>
      {isOtherMe ? (
        <Field
          label={t('backup.own.senderName')}
          value={typedName}
          placeholder={usualName}
          onChangeText={setTypedName}
          limit={NAME_LIMIT}
          testID="restore.senderName"
        />
      ) : null}
      <ButtonRow>
        <PillButton kind="secondary" label={t('common.cancel')} onPress={cancel} testID="confirm.no" />
        <PillButton label={t('backup.own.restore')} onPress={restore} testID="confirm.yes" />
      </ButtonRow>
    </>
  );
  return (
    <Sheet visible title={t('backup.own.title')} onClose={cancel} scroll={false} footer={footer} testID="restore">
      <FlatList
        role="radiogroup"
        aria-label={t('backup.own.title')}
        data={[...profiles, {id: null, name: t('backup.own.none')}]}
        renderItem={option}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<Txt color="secondary">{t('backup.own.text')}</Txt>}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

/** Asks which of a backup's profiles is the user's own, over whichever screen is open when a restore wants to know. */
export function OwnProfileSheet() {
  const question = useSelector((state) => selectBackupJob(state).question);
  return question ? <Question {...question} /> : null;
}

const styles = StyleSheet.create({list: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm}});
