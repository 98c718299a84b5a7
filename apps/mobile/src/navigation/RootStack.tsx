import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { BackupScreen } from "../components/backup/BackupScreen";
import { CaptureScreen } from "../components/capture/CaptureScreen";
import { ReviewCaptureScreen } from "../components/draft/ReviewCaptureScreen";
import { FocusScreen } from "../components/focus/FocusScreen";
import { ListDetailScreen } from "../components/list/ListDetailScreen";
import { MarkupScreen } from "../components/markup/MarkupScreen";
import { AddPhotoScreen } from "../components/photo/AddPhotoScreen";
import { PhotoViewerScreen } from "../components/photo/PhotoViewerScreen";
import { ProofScreen } from "../components/proof/ProofScreen";
import { RecentlyDeletedScreen } from "../components/review/RecentlyDeletedScreen";
import { SearchScreen } from "../components/search/SearchScreen";
import { AboutScreen } from "../components/settings/AboutScreen";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { SplitScreen } from "../components/split/SplitScreen";
import { SyncSettingsScreen } from "../components/sync/SyncSettingsScreen";
import { TaskDetailScreen } from "../components/task/TaskDetailScreen";
import { TemplateEditorScreen } from "../components/template/TemplateEditorScreen";
import { TemplatesScreen } from "../components/template/TemplatesScreen";
import { WidgetHelpScreen } from "../components/widget/WidgetHelpScreen";
import type { StackRoutes } from "./routes";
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
    <Stack.Screen name="ListDetail" getComponent={() => ListDetailScreen} />
    <Stack.Screen name="Search" getComponent={() => SearchScreen} />
    <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
    <Stack.Screen name="SyncSettings" getComponent={() => SyncSettingsScreen} />
    <Stack.Screen name="WidgetHelp" getComponent={() => WidgetHelpScreen} />
    <Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
    <Stack.Screen name="TemplateEditor" getComponent={() => TemplateEditorScreen} />
    <Stack.Group screenOptions={RISING}>
      <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
      <Stack.Screen name="ReviewCapture" getComponent={() => ReviewCaptureScreen} />
      <Stack.Screen name="AddPhoto" getComponent={() => AddPhotoScreen} />
      <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
      <Stack.Screen name="Proof" getComponent={() => ProofScreen} />
      <Stack.Screen name="Markup" getComponent={() => MarkupScreen} />
      <Stack.Screen name="Split" getComponent={() => SplitScreen} />
      <Stack.Screen name="Focus" getComponent={() => FocusScreen} />
    </Stack.Group>
  </Stack.Navigator>
);
