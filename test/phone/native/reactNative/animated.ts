import type { AppProcess } from "../../host/appProcess";
import { ignored, turboModule } from "../../host/define";

type Animation = { frames?: number[]; toValue: number };
type OnEnd = (result: { finished: boolean; value: number }) => void;

/** Only the navigators use it. An animation takes its time, and moves nothing. */
const animations = ({ loop }: AppProcess) => ({
  startAnimatingNode(_id: number, _node: number, { frames = [], toValue }: Animation, end: OnEnd) {
    loop.after((frames.length * 1000) / 60, () => end({ finished: true, value: toValue }));
  },
  queueAndExecuteBatchedOperations: undefined,
  ...ignored(
    ...["startOperationBatch", "finishOperationBatch", "addListener", "removeListeners"],
    ...["createAnimatedNode", "updateAnimatedNodeConfig", "dropAnimatedNode", "getValue"],
    ...["connectAnimatedNodes", "disconnectAnimatedNodes", "restoreDefaultValues"],
    ...["connectAnimatedNodeToView", "disconnectAnimatedNodeFromView"],
    ...["addAnimatedEventToView", "removeAnimatedEventFromView"],
    ...["startListeningToAnimatedNodeValue", "stopListeningToAnimatedNodeValue"],
    ...["setAnimatedNodeValue", "stopAnimation"],
  ),
});

export default ["NativeAnimatedModule", "NativeAnimatedTurboModule"].map((name) =>
  turboModule(name, (_phone, app) => animations(app)),
);
