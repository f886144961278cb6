import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { OverlayHost } from '../components';
import { useAppSelector, useRuntime } from '../hooks';
import { AUTH_SCREENS } from '../screens/auth/routes';
import type { StackRoutes } from '../screens/routeTypes';
import { ToastHost } from '../screens/shared/ToastHost';
import type { RootState } from '../store/rootReducer';
import { selectIsSignedIn } from '../store/slices/sessionSlice';
import { useTheme } from '../theme';
import { getRouteSystemId } from './getRouteSystemId';
import { SIGNED_IN_SCREENS } from './screenRegistry';
import { SystemScope } from './SystemScope';
import { usePendingTarget } from './usePendingTarget';

const Stack = createNativeStackNavigator();
// From iOS 26 the back swipe starts anywhere by default, also on the map and the radius slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const TOAST_HOST = <ToastHost />;

/** Starts on the Dashboard of `lastSystemId`, from which disarming takes one tap. */
function getColdStartState({ systems: { lastSystemId } }: RootState): InitialState | undefined {
  if (!lastSystemId) return undefined;
  return {
    routes: [{ name: 'SystemList' }, { name: 'System', params: { systemId: lastSystemId } }],
  };
}

function renderScreenLayout(props: { route: { params?: object }; children: ReactElement }) {
  const systemId = getRouteSystemId(props.route);
  if (!systemId) return props.children;
  return (
    <SystemScope key={systemId} systemId={systemId}>
      {props.children}
    </SystemScope>
  );
}

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, card: colors.surface, notification: colors.error },
    }),
    [isDark, colors],
  );
}

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const { store } = useRuntime();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  // Leaving the Emergency screen stops its retries, so a tapped notification waits for it.
  const [isEmergencyOpen, setIsEmergencyOpen] = useState(false);
  const isOpeningTarget = usePendingTarget(navigation, isReady && isSignedIn && !isEmergencyOpen);

  return (
    <OverlayHost toast={TOAST_HOST} shouldClose={isOpeningTarget}>
      <NavigationContainer
        ref={navigation}
        theme={useNavigationTheme()}
        initialState={initialState ?? getColdStartState(store.getState())}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
        onStateChange={(state) => setIsEmergencyOpen(state?.routes.at(-1)?.name === 'Emergency')}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
          {Object.entries(isSignedIn ? SIGNED_IN_SCREENS : AUTH_SCREENS).map(
            ([name, component]) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ),
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayHost>
  );
}
