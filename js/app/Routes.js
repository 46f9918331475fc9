import {createStackNavigator} from '@react-navigation/stack';
import {useSelector} from 'react-redux';
import {selectSettings} from '../state';
import {PremiumOnly} from '../screens/Paywall/PremiumOnly';

const Stack = createStackNavigator();

// A screen's code is evaluated when it is first opened.
const FREE = {
  home: () => require('../screens/Home/HomeScreen').HomeScreen,
  measure: () => require('../screens/Measure/MeasureScreen').MeasureScreen,
  result: () => require('../screens/Result/ResultScreen').ResultScreen,
  history: () => require('../screens/History/HistoryScreen').HistoryScreen,
  measurement: () => require('../screens/PdDetail/PdDetailScreen').PdDetailScreen,
  typedPd: () => require('../screens/TypedPd/TypedPdScreen').TypedPdScreen,
  paywall: () => require('../screens/Paywall/PaywallScreen').PaywallScreen,
  settings: () => require('../screens/Settings/SettingsScreen').SettingsScreen,
  profiles: () => require('../screens/Profiles/ProfilesScreen').ProfilesScreen,
  calibration: () => require('../screens/Calibration/CalibrationScreen').CalibrationScreen,
  calibrationScan: () => require('../screens/Calibration/CalibrationScanScreen').CalibrationScanScreen,
};
const PREMIUM = {
  vault: () => require('../screens/Vault/VaultScreen').VaultScreen,
  prescription: () => require('../screens/Prescription/PrescriptionScreen').PrescriptionScreen,
  prescriptionEditor: () => require('../screens/PrescriptionEditor/PrescriptionEditorScreen').PrescriptionEditorScreen,
  trends: () => require('../screens/Trends/TrendsScreen').TrendsScreen,
  report: () => require('../screens/Report/ReportScreen').ReportScreen,
  order: () => require('../screens/Order/OrderScreen').OrderScreen,
};
const onboarding = () => require('../screens/Onboarding/OnboardingScreen').OnboardingScreen;

const OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
const behindPaywall = ({children}) => <PremiumOnly>{children}</PremiumOnly>;
const screensOf = (routes, layout) =>
  Object.entries(routes).map(([name, load]) => (
    <Stack.Screen key={name} name={name} getComponent={load} layout={layout} />
  ));

export function Routes() {
  const onboarded = useSelector((state) => selectSettings(state).onboarded);
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {onboarded ? [...screensOf(FREE), ...screensOf(PREMIUM, behindPaywall)] : screensOf({onboarding})}
    </Stack.Navigator>
  );
}
