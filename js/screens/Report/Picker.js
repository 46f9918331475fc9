import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Row} from '../../components/ui/Row';
import {Sheet} from '../../components/ui/Sheet';
import {limitCharacters} from '../../domain/text/Text';
import {space} from '../../theme';

const NOTE_START = 40;

function startOf(note = '') {
  const text = note.trim().replace(/\s+/g, ' ');
  const start = limitCharacters(text, NOTE_START);
  return start === text ? text : `${start}…`;
}

function Option({label, detail, note, ...props}) {
  return <Row label={label} detail={[detail, startOf(note)].filter(Boolean).join('\n')} {...props} />;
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
