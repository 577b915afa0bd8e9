import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentType, type ReactElement } from 'react';

import { SheetHost } from '../components/common/SheetHost';
import { useInvitationLink } from '../context/InvitationLinkContext';
import { useAppSelector } from '../hooks/useAppSelector';
import { useAuth } from '../hooks/useAuth';
import { ConfirmPasswordResetScreen } from '../screens/auth/ConfirmPasswordResetScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { RequestPasswordResetScreen } from '../screens/auth/RequestPasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { BazaarsScreen } from '../screens/bazaars/BazaarsScreen';
import { CreateBazaarScreen } from '../screens/bazaars/CreateBazaarScreen';
import { JoinBazaarScreen } from '../screens/bazaars/JoinBazaarScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { useTheme } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import type { BazaarStackRoutes, StackParamList } from '../types/navigation';
import { ScreenGuard } from './ScreenGuard';
import { stackScreens } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="RequestPasswordReset" component={RequestPasswordResetScreen} />
    <Stack.Screen name="ConfirmPasswordReset" component={ConfirmPasswordResetScreen} />
  </>
);

const bazaarScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {(Object.keys(stackScreens) as (keyof BazaarStackRoutes)[]).map((name) => (
      <Stack.Screen
        key={name}
        name={name}
        component={stackScreens[name].component as ComponentType}
        options={stackScreens[name].options}
        layout={({ children }) => <ScreenGuard access={stackScreens[name]}>{children}</ScreenGuard>}
      />
    ))}
  </>
);

const userScreens = (
  <>
    <Stack.Screen name="Bazaars" component={BazaarsScreen} />
    <Stack.Screen name="CreateBazaar" component={CreateBazaarScreen} />
    <Stack.Screen
      name="JoinBazaar"
      component={JoinBazaarScreen}
      getId={({ params }) => params?.code}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
  </>
);

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isSignedIn = useAuth().user !== null;
  const bazaarId = useAppSelector((state) => state.session.selectedBazaar?.id);
  const { pendingCode, clearPendingCode } = useInvitationLink();

  useEffect(() => {
    if (isReady && isSignedIn && pendingCode !== null) {
      navigationRef.navigate('JoinBazaar', { code: pendingCode });
      clearPendingCode();
    }
  }, [isReady, isSignedIn, pendingCode, clearPendingCode, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setIsReady(true);
      }}
    >
      {/* Sheets render in this host, where they can navigate, and below dialogs and toasts. */}
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isSignedIn ? (
            // A new key empties the stack, so that no screen outlives the bazaar that it shows.
            <Stack.Group navigationKey={bazaarId ?? 'none'}>
              {bazaarId !== undefined && bazaarScreens}
              {userScreens}
            </Stack.Group>
          ) : (
            signedOutScreens
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
