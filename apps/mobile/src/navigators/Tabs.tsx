import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { TabRoutes } from "../navigation/routes";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { ListsScreen } from "../screens/list/ListsScreen";
import { ReviewScreen } from "../screens/review/ReviewScreen";
import { TodayScreen } from "../screens/today/TodayScreen";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Lists" getComponent={() => ListsScreen} />
    <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
    <Tab.Screen name="Review" getComponent={() => ReviewScreen} />
  </Tab.Navigator>
);
