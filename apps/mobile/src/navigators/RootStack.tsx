import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { StackRoutes } from "../navigation/routes";
import { BackupScreen } from "../screens/backup/BackupScreen";
import { CaptureScreen } from "../screens/capture/CaptureScreen";
import { ReviewCaptureScreen } from "../screens/draft/ReviewCaptureScreen";
import { FocusScreen } from "../screens/focus/FocusScreen";
import { ImportScreen } from "../screens/import/ImportScreen";
import { ListDetailScreen } from "../screens/list/ListDetailScreen";
import { MarkupScreen } from "../screens/markup/MarkupScreen";
import { AddPageScreen } from "../screens/photo/AddPageScreen";
import { PageViewerScreen } from "../screens/photo/PageViewerScreen";
import { PhotoViewerScreen } from "../screens/photo/PhotoViewerScreen";
import { ProofScreen } from "../screens/proof/ProofScreen";
import { RescueScreen } from "../screens/rescue/RescueScreen";
import { RecentlyDeletedScreen } from "../screens/review/RecentlyDeletedScreen";
import { SearchScreen } from "../screens/search/SearchScreen";
import { AboutScreen } from "../screens/settings/AboutScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { SplitScreen } from "../screens/split/SplitScreen";
import { SyncSettingsScreen } from "../screens/sync/SyncSettingsScreen";
import { AllTextScreen } from "../screens/task/AllTextScreen";
import { TaskDetailScreen } from "../screens/task/TaskDetailScreen";
import { TemplateEditorScreen } from "../screens/template/TemplateEditorScreen";
import { TemplatesScreen } from "../screens/template/TemplatesScreen";
import { WidgetHelpScreen } from "../screens/widget/WidgetHelpScreen";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a swipe anywhere would go back, and so take the swipe that completes a task.
const PUSHED = { headerShown: false, fullScreenGestureEnabled: false };

// These only look like modals: a real one would cover the sheets and the toast on iOS.
const RISING = {
  animation: "slide_from_bottom",
  animationDuration: 250,
  gestureEnabled: false,
} as const;

/** `getComponent` leaves a screen's code unloaded until it is first opened. */
export const RootStack = () => (
  <Stack.Navigator screenOptions={PUSHED}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="TaskDetail" getComponent={() => TaskDetailScreen} />
    <Stack.Screen name="AllText" getComponent={() => AllTextScreen} />
    <Stack.Screen name="ListDetail" getComponent={() => ListDetailScreen} />
    <Stack.Screen name="Search" getComponent={() => SearchScreen} />
    <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
    <Stack.Screen name="Rescue" getComponent={() => RescueScreen} />
    <Stack.Screen name="SyncSettings" getComponent={() => SyncSettingsScreen} />
    <Stack.Screen name="WidgetHelp" getComponent={() => WidgetHelpScreen} />
    <Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
    <Stack.Screen name="TemplateEditor" getComponent={() => TemplateEditorScreen} />
    <Stack.Group screenOptions={RISING}>
      <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
      <Stack.Screen name="ReviewCapture" getComponent={() => ReviewCaptureScreen} />
      <Stack.Screen name="AddPage" getComponent={() => AddPageScreen} />
      <Stack.Screen name="PageViewer" getComponent={() => PageViewerScreen} />
      <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
      <Stack.Screen name="Proof" getComponent={() => ProofScreen} />
      <Stack.Screen name="Markup" getComponent={() => MarkupScreen} />
      <Stack.Screen name="Split" getComponent={() => SplitScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Focus" getComponent={() => FocusScreen} />
    </Stack.Group>
  </Stack.Navigator>
);
