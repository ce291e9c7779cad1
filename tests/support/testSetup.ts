import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The store changes whenever the real server answers, which no test can wrap in act().
const printError = console.error;
console.error = (...messageParts) => {
  if (!String(messageParts[0]).includes('was not wrapped in act')) printError(...messageParts);
};

// @react-navigation/stack reads InteractionManager on import, which React Native has deprecated.
const printWarning = console.warn;
console.warn = (...messageParts) => {
  if (!String(messageParts[0]).startsWith('InteractionManager has been deprecated')) printWarning(...messageParts);
};

beforeEach(() => AsyncStorage.clear());
