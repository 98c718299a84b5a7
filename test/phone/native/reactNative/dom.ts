import { turboModule } from "../../host/define";
import type { Props } from "../../host/layout";
import { MEASURING } from "../../host/measuring";
import { ShadowNode } from "../../host/views";

export default turboModule("NativeDOMCxx", (_phone, { views }) => ({
  ...MEASURING,
  linkRootNode: () => new ShadowNode(views.root, {}, []),
  isConnected: ({ view }: ShadowNode) => views.mounted.has(view.tag),
  setNativeProps({ view }: ShadowNode, props: Props) {
    view.setNativeProps(props);
    views.restyle([view]);
  },
}));
