import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../ui/ButtonRow';
import {Notice} from '../ui/Notice';
import {PillButton} from '../ui/PillButton';

/** The footer under a capture: any `problem`, then Retake and Save. */
export function SaveOrRetake({problem, canSave, saveKind, saving, onSave, onRetake, testID}) {
  const {t} = useTranslation();
  return (
    <>
      {problem ? <Notice tone="danger" text={problem} testID={`${testID}.problem`} /> : null}
      <ButtonRow>
        <PillButton
          kind="secondary"
          icon="camera-retake-outline"
          label={t('result.retake')}
          disabled={saving}
          onPress={onRetake}
          testID={`${testID}.retake`}
        />
        <PillButton
          kind={saveKind}
          icon="check"
          label={t('common.save')}
          busy={saving}
          disabled={!canSave}
          onPress={onSave}
          testID={`${testID}.save`}
        />
      </ButtonRow>
    </>
  );
}
