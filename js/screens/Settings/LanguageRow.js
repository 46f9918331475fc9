import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row} from '../../components/ui/Row';
import {Sheet} from '../../components/ui/Sheet';
import {LANGUAGES} from '../../i18n';
import {useSetting} from '../../hooks/useSetting';

export function LanguageRow() {
  const {t} = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [open, setOpen] = useState(false);
  const system = {tag: null, name: t('settings.systemLanguage')};
  const current = LANGUAGES.find(({tag}) => tag === language) ?? system;

  const choose = (tag) => {
    setOpen(false);
    setLanguage(tag);
  };
  return (
    <>
      <Row
        icon="translate"
        label={t('settings.language')}
        detail={current.name}
        onPress={() => setOpen(true)}
        testID="settings.language"
      />
      <Sheet visible={open} title={t('settings.language')} onClose={() => setOpen(false)} testID="language">
        <View role="radiogroup" aria-label={t('settings.language')}>
          {[system, ...LANGUAGES].map(({tag, name}) => (
            <Row
              key={tag}
              label={name}
              selected={tag === current.tag}
              onPress={() => choose(tag)}
              testID={`language.${tag ?? 'system'}`}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
