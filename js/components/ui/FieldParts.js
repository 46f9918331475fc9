import {StyleSheet} from 'react-native';
import {Txt} from './Txt';
import {border, colors, radius, size, space, type} from '../../theme';

export function FieldError({text, testID}) {
  return text ? (
    <Txt role="alert" variant="small" color="danger" testID={`${testID}.error`}>
      {text}
    </Txt>
  ) : null;
}

/** The outline of a text field, and of controls that stand in for one. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: border.thin,
    borderStyle: 'solid',
    borderColor: colors.fieldEdge,
    backgroundColor: colors.page,
  },
  text: {fontFamily: type.body.fontFamily, fontSize: type.body.fontSize, color: colors.text},
  invalid: {borderWidth: border.thick, borderColor: colors.danger},
});
