import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Direction} from '../../components/ui/Direction';
import {Notice} from '../../components/ui/Notice';
import {Txt} from '../../components/ui/Txt';
import {UserText} from '../../components/ui/UserText';
import {columnName, COLUMNS, formatEyeValue, paperFacts, titleOf} from '../../domain/prescription/Format';
import {eyesIn, givenFields} from '../../domain/prescription/Pasted';
import {splitLines} from '../../domain/prescription/ReadPrescription';
import {useFormat} from '../../i18n';
import {border, colors, space} from '../../theme';
import {describePd} from './PastedPd';

/** One thing that was read, over the `lines` of the text that it came from. */
function Reading({name, label, lines, children}) {
  return (
    <View style={styles.reading} testID={`paste.review.${name}`}>
      <Txt variant="small" color="secondary">
        {label}
      </Txt>
      {children}
      {lines.length > 0 ? (
        <View style={styles.quote}>
          {lines.map((line, at) => (
            <UserText key={at} variant="small" color="secondary">
              {line}
            </UserText>
          ))}
        </View>
      ) : null}
    </View>
  );
}

/** The four powers in the paper's order in every language, and under them the rest, which is words. */
function EyeReading({pasted, eye}) {
  const {t} = useTranslation();
  const fields = givenFields(pasted, eye);
  const value = (field) => (
    <View key={field} style={styles.value}>
      <Txt>{columnName(t, pasted.kind, field)}</Txt>
      <Txt bold>{formatEyeValue(t, pasted[eye], field) || '—'}</Txt>
    </View>
  );
  return (
    <>
      <Direction style={styles.values}>{fields.filter((field) => COLUMNS.includes(field)).map(value)}</Direction>
      {fields.filter((field) => !COLUMNS.includes(field)).map(value)}
    </>
  );
}

/** Everything that `pasted` would put in the form, beside its lines of `text`, and then the lines that gave nothing. */
export function PasteReview({text, pasted}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {sources, passedOver, pdError} = pasted;
  const allLines = splitLines(text);
  const linesAt = (places = []) => places.map((at) => allLines[at].trim().replace(/\s+/g, ' '));
  const eyes = eyesIn(pasted);
  const facts = [
    ...['issueDate', 'expiryDate']
      .filter((field) => pasted[field])
      .map((field) => ({field, label: t(`prescription.${field}`), text: format.date(pasted[field])})),
    ...paperFacts(pasted, {t, format}),
  ];
  const kindLines = linesAt([...(sources.kind ?? []), ...(sources.purpose ?? [])]);

  return (
    <>
      <Txt>{t('editor.paste.check')}</Txt>
      {eyes.length === 1 ? <Notice tone="warning" text={t('editor.paste.oneEye')} testID="paste.oneEye" /> : null}
      <Reading name="kind" label={t('prescription.type')} lines={kindLines}>
        <Txt bold>{titleOf(t, pasted)}</Txt>
      </Reading>
      {eyes.map((eye) => (
        <Reading key={eye} name={eye} label={t(`prescription.eye.${eye}`)} lines={linesAt(sources[eye])}>
          <EyeReading pasted={pasted} eye={eye} />
        </Reading>
      ))}
      {sources.pd ? (
        <Reading name="pd" label={t('pd.title')} lines={linesAt(sources.pd)}>
          <Txt bold color={pdError ? 'warning' : 'text'}>
            {pdError
              ? t('share.line', {label: t('editor.paste.passedOver'), value: t(`calibration.knownError.${pdError}`)})
              : describePd(pasted, {t, format})}
          </Txt>
        </Reading>
      ) : null}
      {facts.map(({field, label, text: value}) => (
        <Reading key={field} name={field} label={label} lines={linesAt(sources[field])}>
          <UserText bold>{value}</UserText>
        </Reading>
      ))}
      {passedOver.length > 0 ? (
        <Reading name="passedOver" label={t('editor.paste.passedOver')} lines={linesAt(passedOver)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  reading: {gap: space.xxs},
  quote: {paddingStart: space.sm, borderStartWidth: border.thick, borderColor: colors.hairline},
  values: {alignSelf: 'flex-start', maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md},
  value: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, maxWidth: '100%'},
});
