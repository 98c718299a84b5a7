import { expoModule } from "../host/define";

/** While it shows, it hides all of the app. */
export default expoModule("ExpoSplashScreen", (_phone, { views }) => {
  const cover = (isCovered: boolean) =>
    views.root.setNativeProps({ accessibilityElementsHidden: isCovered });
  return {
    async preventAutoHideAsync() {
      cover(true);
      return true;
    },
    hide: () => cover(false),
  };
});
