import {createStackNavigator} from '@react-navigation/stack';
import {useSelector} from 'react-redux';
import {selectSettings} from '../state';
import {PremiumOnly} from './Paywall/PremiumOnly';

const Stack = createStackNavigator();

// A screen's code is evaluated when it is first opened.
const FREE = {
  home: () => require('./Home/HomeScreen').HomeScreen,
  measure: () => require('./Measure/MeasureScreen').MeasureScreen,
  result: () => require('./Result/ResultScreen').ResultScreen,
  history: () => require('./History/HistoryScreen').HistoryScreen,
  measurement: () => require('./Measurement/MeasurementScreen').MeasurementScreen,
  paywall: () => require('./Paywall/PaywallScreen').PaywallScreen,
  settings: () => require('./Settings/SettingsScreen').SettingsScreen,
  profiles: () => require('./Profiles/ProfilesScreen').ProfilesScreen,
  calibration: () => require('./Calibration/CalibrationScreen').CalibrationScreen,
  calibrationScan: () => require('./Calibration/CalibrationScanScreen').CalibrationScanScreen,
};
const PREMIUM = {
  vault: () => require('./Vault/VaultScreen').VaultScreen,
  prescription: () => require('./Prescription/PrescriptionScreen').PrescriptionScreen,
  prescriptionEditor: () => require('./PrescriptionEditor/PrescriptionEditorScreen').PrescriptionEditorScreen,
  report: () => require('./Report/ReportScreen').ReportScreen,
};
const onboarding = () => require('./Onboarding/OnboardingScreen').OnboardingScreen;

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
