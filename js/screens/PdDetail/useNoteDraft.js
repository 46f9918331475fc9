import {useState} from 'react';

/**
 * A record's note as its field shows it. Only while the typed `text` differs from the stored note is there a draft,
 * so that a note saved elsewhere shows here. `base` is the record as it was when the draft began.
 */
export function useNoteDraft(record) {
  const [draft, setDraft] = useState(null);
  const base = draft?.base ?? record;
  return {
    text: draft?.text ?? record?.note,
    base,
    unsaved: record && draft && draft.text.trim() !== record.note ? draft.text.trim() : undefined,
    type: (text) => setDraft(text === record.note ? null : {text, base}),
    // What was typed while the save was under way is still a draft.
    markSaved: (saved) => setDraft((now) => (now && now.text.trim() !== saved.note ? {...now, base: saved} : null)),
  };
}
