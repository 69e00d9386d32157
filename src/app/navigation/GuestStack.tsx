import type {FC} from 'react';

import {SignInCodeScreen} from '../../screens/SignInCodeScreen';
import {WelcomeScreen} from '../../screens/WelcomeScreen';
import {Stack, useScreenOptions} from './Stack';

export const GuestStack: FC = () => (
  <Stack.Navigator screenOptions={useScreenOptions()}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Navigator>
);
