import { Section, Toggle } from "../panel/controls";
import { useNetworkState } from "./devNetwork";

export const ShareControls = () => (
  <Section title="Shared links">
    <Toggle
      label="Hotel Wi-Fi portal"
      isOn={useNetworkState().isBehindPortal}
      onChange={(isBehindPortal) => useNetworkState.setState({ isBehindPortal })}
    />
  </Section>
);
