import { prepareRecognition } from "../../dev/recognition/prepareRecognition";
import { startShareServer } from "../../dev/share/startShareServer";
import { buildOnce } from "../buildOnce";
import { runExpo } from "../runExpo";
import { serveFolder } from "./serveFolder";

const BUILD = "dev/dist";

/** Serves a production build of the dev entry, and builds it first if a source has changed. */
export async function serveWebBuild(port: number) {
  await buildOnce(BUILD, ["{dev,test}/**"], async () => {
    await prepareRecognition();
    await runExpo("dev", ["export", "--platform", "web"]);
  });
  const shareServer = await startShareServer(port);
  const server = await serveFolder(BUILD, port);
  return {
    url: server.url,
    async close() {
      server.close();
      await shareServer.close();
    },
  };
}
