import {createStackNavigator} from '@react-navigation/stack';
import {useSelector} from 'react-redux';
import {selectSettings} from '../state';
import {PremiumOnly} from '../screens/Paywall/PremiumOnly';
import {lazyScreen} from './LazyScreen';

const Stack = createStackNavigator();

// A screen's code is evaluated, and in the browser fetched, when it is first wanted.
const FREE = {
  home: async () => (await import('../screens/Home/HomeScreen')).HomeScreen,
  measure: async () => (await import('../screens/Measure/MeasureScreen')).MeasureScreen,
  result: async () => (await import('../screens/Result/ResultScreen')).ResultScreen,
  history: async () => (await import('../screens/History/HistoryScreen')).HistoryScreen,
  measurement: async () => (await import('../screens/PdDetail/PdDetailScreen')).PdDetailScreen,
  typedPd: async () => (await import('../screens/TypedPd/TypedPdScreen')).TypedPdScreen,
  paywall: async () => (await import('../screens/Paywall/PaywallScreen')).PaywallScreen,
  settings: async () => (await import('../screens/Settings/SettingsScreen')).SettingsScreen,
  profiles: async () => (await import('../screens/Profiles/ProfilesScreen')).ProfilesScreen,
  calibration: async () => (await import('../screens/Calibration/CalibrationScreen')).CalibrationScreen,
};
const PREMIUM = {
  vault: async () => (await import('../screens/Vault/VaultScreen')).VaultScreen,
  prescription: async () => (await import('../screens/Prescription/PrescriptionScreen')).PrescriptionScreen,
  prescriptionEditor: async () =>
    (await import('../screens/PrescriptionEditor/PrescriptionEditorScreen')).PrescriptionEditorScreen,
  trends: async () => (await import('../screens/Trends/TrendsScreen')).TrendsScreen,
  report: async () => (await import('../screens/Report/ReportScreen')).ReportScreen,
  order: async () => (await import('../screens/Order/OrderScreen')).OrderScreen,
  frame: async () => (await import('../screens/Frame/FrameScreen')).FrameScreen,
  fittingHeight: async () => (await import('../screens/FittingHeight/FittingHeightScreen')).FittingHeightScreen,
  fittingScan: async () => (await import('../screens/FittingHeight/FittingScanScreen')).FittingScanScreen,
};
const onboarding = async () => (await import('../screens/Onboarding/OnboardingScreen')).OnboardingScreen;

const OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
const behindPaywall = ({children}) => <PremiumOnly>{children}</PremiumOnly>;
const SCREENS = Object.fromEntries(
  Object.entries({onboarding, ...FREE, ...PREMIUM}).map(([name, load]) => [name, lazyScreen(load)]),
);
const screensOf = (routes, layout) =>
  Object.keys(routes).map((name) => <Stack.Screen key={name} name={name} component={SCREENS[name]} layout={layout} />);

/** Fetches every screen's code ahead of need. A failure is left for that screen to meet and tell. */
export const preloadScreens = () => Promise.allSettled(Object.values(SCREENS).map((screen) => screen.load()));

export function Routes() {
  const onboarded = useSelector((state) => selectSettings(state).onboarded);
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {onboarded ? [...screensOf(FREE), ...screensOf(PREMIUM, behindPaywall)] : screensOf({onboarding})}
    </Stack.Navigator>
  );
}
