import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// `findBy` advances the fake timers, so this stays well below the command timeout.
configure({ asyncUtilTimeout: 2000 });
