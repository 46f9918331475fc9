import {useTranslation} from 'react-i18next';
import {ButtonRow} from './ButtonRow';
import {Notice} from './Notice';
import {PillButton} from './PillButton';

/** The footer under a capture: any `problem`, then Retake and Save. */
export function SaveOrRetake({problem, canSave, saving, onSave, onRetake, testID}) {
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
