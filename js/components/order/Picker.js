import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Row} from '../ui/Row';
import {Sheet} from '../ui/Sheet';
import {findById} from '../../domain/records/Records';
import {asTyped} from '../../domain/text/Bidi';
import {limitCharacters} from '../../domain/text/Text';
import {useDirection} from '../../i18n';
import {space} from '../../theme';

/** The item that stands for no record. */
export const NONE = {id: 'none'};

/** The record that `id` names, null for NONE's, and otherwise `usual`. */
export const chosenOf = (records, id, usual) => (id === NONE.id ? null : (findById(records, id) ?? usual ?? null));

const NOTE_START = 40;

function startOf(note = '') {
  const text = note.trim().replace(/\s*\n\s*/g, ' • ');
  const start = limitCharacters(text, NOTE_START);
  return start === text ? text : `${start}…`;
}

function Option({label, detail, note, ...props}) {
  const start = asTyped(startOf(note), useDirection());
  return <Row label={label} detail={[detail, start].filter(Boolean).join('\n')} {...props} />;
}

/**
 * A row that shows the `chosen` item and opens a list of all `items`. `describe(item)` gives {label, detail}, and
 * is called only for the rows in view. Each of those also shows the start of its note, and has the test id `<testID>.option`.
 */
export function Picker({title, icon, items, chosen, describe, onChoose, testID}) {
  const [open, setOpen] = useState(false);
  const {label, detail} = describe(chosen);
  const renderItem = ({item}) => (
    <Option
      {...describe(item)}
      note={item.note}
      selected={item.id === chosen.id}
      onPress={() => {
        setOpen(false);
        onChoose(item.id);
      }}
      testID={`${testID}.option`}
    />
  );
  return (
    <>
      <Row icon={icon} label={label} detail={detail ?? title} onPress={() => setOpen(true)} testID={testID} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)} scroll={false} testID={`${testID}.sheet`}>
        <FlatList
          role="radiogroup"
          aria-label={title}
          data={items}
          renderItem={renderItem}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({list: {gap: space.sm, padding: space.lg, paddingTop: space.sm}});
