import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';

/** The footer under a capture: any `problem`, then Retake and Save. */
export function SaveOrRetake({problem, canSave, saveKind, saving, onSave, onRetake}) {
  const {t} = useTranslation();
  return (
    <>
      {problem ? <Notice tone="danger" text={problem} testID="result.problem" /> : null}
      <ButtonRow>
        <PillButton
          kind="secondary"
          icon="camera-retake-outline"
          label={t('result.retake')}
          disabled={saving}
          onPress={onRetake}
          testID="result.retake"
        />
        <PillButton
          kind={saveKind}
          icon="check"
          label={t('common.save')}
          busy={saving}
          disabled={!canSave}
          onPress={onSave}
          testID="result.save"
        />
      </ButtonRow>
    </>
  );
}
