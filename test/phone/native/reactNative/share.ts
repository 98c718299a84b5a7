import { turboModule } from "../../host/define";

type Content = { message: string };
type OnClose = (isCompleted: boolean, activity: string | null) => void;

export default [
  turboModule("ActionSheetManager", ({ sharing }, { loop }) => ({
    showShareActionSheetWithOptions({ message }: Content, _onError: unknown, onClose: OnClose) {
      void sharing.shareText(message).then(() => loop.post(() => onClose(true, null)));
    },
  })),
  turboModule("ShareModule", ({ sharing }) => ({
    async share({ message }: Content) {
      await sharing.shareText(message);
      return { action: "sharedAction" };
    },
  })),
];
