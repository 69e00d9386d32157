import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import moment from 'moment';
import {useState, type FC, type ReactElement} from 'react';

import {getSlotAt} from '../../entities/rainbow';
import {zRainbowSlot, type RainbowSlot} from '../../shared/api';
import {AreaTheme} from '../../shared/ui';
import {SlotPage} from './components/SlotPage';
import {SlotTabBar} from './components/SlotTabBar';
import {useSlotStatuses} from './hooks/useSlotStatuses';
import {SLOT_APPEARANCE} from './lib/slotAppearance';

const Tabs = createBottomTabNavigator<Record<RainbowSlot, undefined>>();

export const RainbowScreen: FC = () => {
  const [initialSlot] = useState(() => getSlotAt(moment()));
  const statuses = useSlotStatuses();

  const renderTabBar = (props: BottomTabBarProps): ReactElement => (
    <SlotTabBar {...props} statuses={statuses} />
  );

  return (
    <Tabs.Navigator
      initialRouteName={initialSlot}
      backBehavior="none"
      screenOptions={{headerShown: false}}
      tabBar={renderTabBar}>
      {zRainbowSlot.options.map(slot => (
        <Tabs.Screen key={slot} name={slot}>
          {() => (
            <AreaTheme
              pillId={SLOT_APPEARANCE[slot].pillId}
              hasNeutralBackground>
              <SlotPage slot={slot} status={statuses[slot]} />
            </AreaTheme>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
