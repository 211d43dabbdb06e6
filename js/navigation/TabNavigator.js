import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';
import {TabBar} from '../components';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

// A tab's screen mounts on its first visit, so it cannot set its own badge.
function BadgeCounter({name, useBadgeCount, setBadgeCounts}) {
  const count = useBadgeCount();
  useEffect(() => setBadgeCounts((counts) => ({...counts, [name]: count})), [name, count, setBadgeCounts]);
  return null;
}

export function TabNavigator({tabs}) {
  const [badgeCounts, setBadgeCounts] = useState({});
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        {tabs.map(({name, component, title, icon}) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{title, tabBarIconName: icon, tabBarBadge: badgeCounts[name]}}
          />
        ))}
      </Tab.Navigator>
      {tabs
        .filter(({useBadgeCount}) => useBadgeCount)
        .map(({name, useBadgeCount}) => (
          <BadgeCounter key={name} name={name} useBadgeCount={useBadgeCount} setBadgeCounts={setBadgeCounts} />
        ))}
    </>
  );
}
