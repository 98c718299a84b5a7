import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { CalendarScreen } from "../components/calendar/CalendarScreen";
import { ListsScreen } from "../components/list/ListsScreen";
import { ReviewScreen } from "../components/review/ReviewScreen";
import { TodayScreen } from "../components/today/TodayScreen";
import type { TabRoutes } from "./routes";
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
