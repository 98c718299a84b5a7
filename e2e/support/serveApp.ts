import { serveWebBuild } from "../../scripts/browser/webBuild";
import { E2E_PORT } from "./port";

export default async function serveApp() {
  return (await serveWebBuild(E2E_PORT)).close;
}
