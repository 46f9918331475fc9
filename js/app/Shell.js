import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {OwnProfileSheet} from '../components/record/OwnProfileSheet';
import {Toasts} from '../components/ui/Toasts';
import {useDirection} from '../i18n';
import {useBrowserBack} from '../platform/BackButton';
import {colors} from '../theme';
import {paperTheme} from '../theme/PaperTheme';
import {Routes} from './Routes';
import {useReminders} from './useReminders';
import {useUpkeep} from './useUpkeep';

const navigationTheme = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.page}};

export function Shell() {
  const {t} = useTranslation();
  const navigation = useNavigationContainerRef();
  // A reminder can launch the app before the navigator is ready for it.
  const tapped = useRef(null);
  const openTapped = useCallback(() => {
    if (tapped.current && navigation.isReady()) {
      navigation.navigate('prescription', {id: tapped.current});
      tapped.current = null;
    }
  }, [navigation]);

  const [pagesOpen, setPagesOpen] = useState(0);
  useBrowserBack(pagesOpen, navigation.goBack);
  useUpkeep();
  useReminders(
    useCallback(
      (id) => {
        tapped.current = id;
        openTapped();
      },
      [openTapped],
    ),
  );

  return (
    <PaperProvider theme={paperTheme}>
      <Toasts>
        <NavigationContainer
          ref={navigation}
          theme={navigationTheme}
          direction={useDirection()}
          documentTitle={{formatter: () => t('common.appName')}}
          onStateChange={({index}) => setPagesOpen(index)}
          onReady={openTapped}>
          <Routes />
        </NavigationContainer>
        <OwnProfileSheet />
      </Toasts>
    </PaperProvider>
  );
}
