import type {FC} from 'react';

import {useUser} from '../../features/user-settings';
import {BookScreen} from '../../screens/BookScreen';
import {CapsuleHistoryScreen} from '../../screens/CapsuleHistoryScreen';
import {CapsuleScreen} from '../../screens/CapsuleScreen';
import {ConsentScreen} from '../../screens/ConsentScreen';
import {DeleteAccountScreen} from '../../screens/DeleteAccountScreen';
import {ExplanationScreen} from '../../screens/ExplanationScreen';
import {GeneratingScreen} from '../../screens/GeneratingScreen';
import {GuideScreen} from '../../screens/GuideScreen';
import {HomeScreen} from '../../screens/HomeScreen';
import {PaywallScreen} from '../../screens/PaywallScreen';
import {PillDetailScreen} from '../../screens/PillDetailScreen';
import {QuizScreen} from '../../screens/QuizScreen';
import {RainbowScreen} from '../../screens/RainbowScreen';
import {ReaderScreen} from '../../screens/ReaderScreen';
import {ResultCardScreen} from '../../screens/ResultCardScreen';
import {ResultHistoryScreen} from '../../screens/ResultHistoryScreen';
import {SentDataScreen} from '../../screens/SentDataScreen';
import {SettingsScreen} from '../../screens/SettingsScreen';
import {SummaryCardScreen} from '../../screens/SummaryCardScreen';
import {Stack, useScreenOptions} from './Stack';

export const PlayerStack: FC = () => {
  const isConsentRequired = useUser()?.isConsentRequired;

  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      {isConsentRequired ? (
        <Stack.Screen name="Consent" component={ConsentScreen} />
      ) : (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="PillDetail" component={PillDetailScreen} />
          <Stack.Screen name="Quiz" component={QuizScreen} />
          <Stack.Screen
            name="Generating"
            component={GeneratingScreen}
            options={{animation: 'fade'}}
          />
          <Stack.Screen
            name="ResultCard"
            component={ResultCardScreen}
            options={{animation: 'fade'}}
          />
          <Stack.Screen name="Explanation" component={ExplanationScreen} />
          <Stack.Screen name="ResultHistory" component={ResultHistoryScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{animation: 'fade'}}
          />
          <Stack.Screen name="Capsule" component={CapsuleScreen} />
          <Stack.Screen
            name="CapsuleHistory"
            component={CapsuleHistoryScreen}
          />
          <Stack.Screen name="Rainbow" component={RainbowScreen} />
          <Stack.Screen name="Book" component={BookScreen} />
          {/* The back gesture would take the reader's page swipes. */}
          <Stack.Screen
            name="Reader"
            component={ReaderScreen}
            options={{gestureEnabled: false}}
          />
          <Stack.Screen name="SummaryCard" component={SummaryCardScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SentData" component={SentDataScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
};
